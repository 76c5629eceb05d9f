import {EMAIL_HINT, readEmail} from '@bidfinder/core/profile/sign-in';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {askForCode} from '../../features/account/accountApi';
import {messageOf} from '../../features/http/RequestError';
import {Button} from '../ui/Button';
import {ErrorText} from '../ui/ErrorText';
import {fieldOf} from '../ui/fieldOf';
import {TextField} from '../ui/TextField';

type Props = {onSent: (email: string) => void};

const RULES = object({
  email: string().test('email', EMAIL_HINT, (text = '') => readEmail(text) !== null),
});

export function EmailStep({onSent}: Props): ReactElement {
  const asking = useMutation({mutationFn: askForCode, onSuccess: (_none, email) => onSent(email)});
  const form = useFormik({
    initialValues: {email: ''},
    validationSchema: RULES,
    onSubmit: ({email}) => asking.mutate(readEmail(email)!),
  });
  return (
    <>
      <TextField
        label="Your email"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => asking.isPending || form.submitForm()}
        {...fieldOf(form, 'email')}
      />
      <ErrorText message={asking.error && messageOf(asking.error)} />
      <Button label="Email me a code" busy={asking.isPending} onPress={form.submitForm} />
    </>
  );
}
