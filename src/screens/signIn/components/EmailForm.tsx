import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {emailFormSchema} from '../../../features/session/sessionSchemas';
import {requestCode} from '../../../features/session/sessionThunks';
import {getErrorMessage} from '../../../features/validation/getErrorMessage';
import {getFieldErrors, parseFields} from '../../../features/validation/validateFields';
import {useAppDispatch} from '../../../hooks/useStore';
import {FormHeading} from './FormHeading';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({initialEmail, onCodeSent}: EmailFormProps): ReactElement {
  const {t} = useTranslation('signIn', {keyPrefix: 'email'});
  const dispatch = useAppDispatch();
  const form = useFormik({
    initialValues: {email: initialEmail},
    validate: values => getFieldErrors(emailFormSchema, values),
    validateOnBlur: false,
    async onSubmit(values, {setFieldError}) {
      const {email} = parseFields(emailFormSchema, values);
      try {
        await dispatch(requestCode(email));
        onCodeSent(email);
      } catch (error) {
        setFieldError('email', getErrorMessage(error));
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <FormHeading title={t('title')} explanation={t('explanation')} />
      <FormTextField
        name="email"
        label={t('label')}
        placeholder={t('placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
}
