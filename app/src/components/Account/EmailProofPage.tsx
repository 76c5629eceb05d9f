import type {Profile} from '@bidfinder/core/api/profile';
import {useState, type ReactElement} from 'react';
import {SENT_TO_DRAFT, type CodeSending} from '../../features/account/accountApi';
import {useDraft} from '../../hooks/useDraft';
import {Page} from '../ui/Page';
import {TopBar} from '../ui/TopBar';
import {Txt} from '../ui/Txt';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

type Props = {
  title: string;
  why: string;
  /** The address is to replace the profile's own, so one that has a profile is refused. */
  changing?: boolean;
  onLinked: (profile: Profile, asGuest: boolean) => void;
};

/** Asks for an address, and then for the code that was mailed to it. */
export function EmailProofPage({title, why, changing = false, onLinked}: Props): ReactElement {
  // A draft, because the phone may close the app while the user reads their mail.
  const [sentTo, setSentTo] = useDraft(SENT_TO_DRAFT);
  const [sending, setSending] = useState<CodeSending>('earlier');
  return (
    <Page header={<TopBar title={title} />}>
      {sentTo ? (
        <CodeStep
          email={sentTo}
          sending={sending}
          changing={changing}
          onChangeEmail={() => setSentTo('')}
          onLinked={onLinked}
        />
      ) : (
        <>
          <Txt kind="small">{why}</Txt>
          <EmailStep
            onNext={(email, how) => {
              setSending(how);
              setSentTo(email);
            }}
          />
        </>
      )}
    </Page>
  );
}
