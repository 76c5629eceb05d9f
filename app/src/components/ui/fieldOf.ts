import type {FormikProps} from 'formik';

type FieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  error: string | undefined;
};

/** Binds a TextField to a formik value. Its error shows once the field has been left or the form sent. */
export function fieldOf<Name extends string, Values extends Record<Name, string>>(
  form: FormikProps<Values>,
  name: Name,
): FieldProps {
  const {value, touched, error} = form.getFieldMeta<string>(name);
  return {
    value,
    onChangeText: text => form.setFieldValue(name, text),
    onBlur: () => form.setFieldTouched(name),
    error: touched ? error : undefined,
  };
}
