import type {Profile} from '@bidfinder/core/api/profile';
import {CODE_HINT, CODE_LIFE_MINUTES, readCode} from '@bidfinder/core/profile/sign-in';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {object, string} from 'yup';
import {askForCode, confirmCode, type CodeSending} from '../../features/account/accountApi';
import {codeOf, messageOf, statusOf} from '../../features/http/RequestError';
import {showFailure, showSuccess} from '../../utils/toasts';
import {Announcement} from '../ui/Announcement';
import {Button} from '../ui/Button';
import {ErrorText} from '../ui/ErrorText';
import {fieldOf} from '../ui/fieldOf';
import {TextField} from '../ui/TextField';
import {TextLink} from '../ui/TextLink';
import {BringInQuestion, type BringIn} from './BringInQuestion';

type Props = {
  email: string;
  sending: CodeSending;
  changing: boolean;
  onLinked: (profile: Profile, asGuest: boolean) => void;
  onChangeEmail: () => void;
};

const RULES = object({
  code: string().test('code', CODE_HINT, (text = '') => readCode(text) !== null),
});

const OPENINGS: Record<CodeSending, (email: string) => string> = {
  sent: email => `We sent a code to ${email}.`,
  sent_if_linked: email =>
    `This network has asked for many codes, so we sent one only if ${email} is already linked. For a new address, try again in an hour.`,
  earlier: email => `Enter the code that this device asked for, from the email to ${email}.`,
};

export function CodeStep({email, sending, changing, onLinked, onChangeEmail}: Props): ReactElement {
  const [situation, setSituation] = useState<string | null>(null);
  const confirming = useMutation({
    mutationFn: confirmCode,
    onSuccess: ({profile, asGuest}) => onLinked(profile, asGuest),
    onError(error) {
      if (statusOf(error) !== null) {
        setSituation(codeOf(error) === 'email_taken' && !changing ? error.message : null);
      }
    },
  });
  const form = useFormik({
    initialValues: {code: ''},
    validationSchema: RULES,
    onSubmit: ({code}) =>
      confirming.mutate({email, code, ifTaken: changing ? 'refuse' : 'join_if_empty'}),
  });
  const resending = useMutation({
    mutationFn: () => askForCode(email),
    onError: error => showFailure(messageOf(error)),
    onSuccess(how) {
      confirming.reset();
      form.resetForm();
      showSuccess(how === 'sent' ? 'We sent a new code.' : OPENINGS[how](email));
    },
  });
  const failure = confirming.error && messageOf(confirming.error);
  if (situation) {
    return (
      <>
        <ErrorText message={failure !== situation && failure} />
        <BringInQuestion
          situation={situation}
          sending={confirming.isPending ? (confirming.variables.ifTaken as BringIn) : null}
          onAnswer={ifTaken => confirming.mutate({email, code: form.values.code, ifTaken})}
        />
      </>
    );
  }
  return (
    <>
      <Announcement kind="small">
        {`${OPENINGS[sending](email)} It works for ${CODE_LIFE_MINUTES} minutes. Look in your spam folder too.`}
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
      <ErrorText message={failure} />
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
