import {EMAIL_HINT, readEmail} from '@bidfinder/core/profile/sign-in';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {askForCode, type CodeSending} from '../../features/account/accountApi';
import {messageOf} from '../../features/http/RequestError';
import {Button} from '../ui/Button';
import {ErrorText} from '../ui/ErrorText';
import {fieldOf} from '../ui/fieldOf';
import {TextField} from '../ui/TextField';
import {TextLink} from '../ui/TextLink';

type Props = {onNext: (email: string, how: CodeSending) => void};

const RULES = object({
  email: string().test('email', EMAIL_HINT, (text = '') => readEmail(text) !== null),
});

export function EmailStep({onNext}: Props): ReactElement {
  const asking = useMutation({
    mutationFn: askForCode,
    onSuccess: (how, email) => onNext(email, how),
  });
  const form = useFormik({
    initialValues: {email: ''},
    validationSchema: RULES,
    onSubmit: ({email}) => asking.mutate(readEmail(email)!),
  });
  function skipMailing(): void {
    const email = readEmail(form.values.email);
    void form.setFieldTouched('email');
    if (email) {
      onNext(email, 'earlier');
    }
  }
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
      <TextLink label="I have a code" onPress={skipMailing} />
    </>
  );
}
