import {useMutation} from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {setConsent, useCoachStatus} from '../../../features/coach/coachApi';
import {messageOf} from '../../../features/http/RequestError';
import {Announcement} from '../../ui/Announcement';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ErrorText} from '../../ui/ErrorText';

/** Shows only where there is a model to consent to, or a consent to withdraw. */
export function ConsentSetting(): ReactElement | null {
  const status = useCoachStatus().data;
  const withdraw = useMutation({mutationFn: () => setConsent(false)});
  if (!status || (status.engine !== 'model' && !status.consent)) {
    return null;
  }
  const provider = status.provider ?? 'an AI service';
  return (
    <Card title="AI answers" icon={Sparkles}>
      <Announcement kind="small" ink="muted">
        {status.consent
          ? `You allow your Coach questions to go to ${provider}.`
          : `The Coach will ask before it sends anything to ${provider}.`}
      </Announcement>
      <ErrorText message={withdraw.error && messageOf(withdraw.error)} />
      {status.consent && (
        <Button
          look="outline"
          label="Withdraw consent"
          busy={withdraw.isPending}
          onPress={withdraw.mutate}
        />
      )}
    </Card>
  );
}
