import type {Profile} from '@bidfinder/core/api/profile';
import {CODE_HINT, CODE_LIFE_MINUTES, readCode} from '@bidfinder/core/profile/sign-in';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {askForCode, confirmCode} from '../../features/account/accountApi';
import {messageOf} from '../../features/http/RequestError';
import {showFailure, showSuccess} from '../../utils/toasts';
import {Announcement} from '../ui/Announcement';
import {Button} from '../ui/Button';
import {ErrorText} from '../ui/ErrorText';
import {fieldOf} from '../ui/fieldOf';
import {TextField} from '../ui/TextField';
import {TextLink} from '../ui/TextLink';

type Props = {email: string; onLinked: (profile: Profile) => void; onChangeEmail: () => void};

const RULES = object({
  code: string().test('code', CODE_HINT, (text = '') => readCode(text) !== null),
});

export function CodeStep({email, onLinked, onChangeEmail}: Props): ReactElement {
  const confirming = useMutation({mutationFn: confirmCode, onSuccess: onLinked});
  const form = useFormik({
    initialValues: {code: ''},
    validationSchema: RULES,
    onSubmit: ({code}) => confirming.mutate({email, code}),
  });
  const resending = useMutation({
    mutationFn: () => askForCode(email),
    onError: error => showFailure(messageOf(error)),
    onSuccess() {
      confirming.reset();
      form.resetForm();
      showSuccess('We sent a new code.');
    },
  });
  return (
    <>
      <Announcement kind="small">
        {`We sent a code to ${email}. It works for ${CODE_LIFE_MINUTES} minutes. Look in your spam folder too.`}
      </Announcement>
      <TextField
        label="6-digit code"
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={() => confirming.isPending || form.submitForm()}
        {...fieldOf(form, 'code')}
      />
      <ErrorText message={confirming.error && messageOf(confirming.error)} />
      <Button label="Confirm" busy={confirming.isPending} onPress={form.submitForm} />
      <TextLink
        label="Send a new code"
        disabled={resending.isPending}
        onPress={() => resending.mutate()}
      />
      <TextLink label="Use another email" onPress={onChangeEmail} />
    </>
  );
}
