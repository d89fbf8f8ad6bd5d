import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormTextField} from '../../../components/FormTextField';
import {useToast} from '../../../components/Toast';
import {emailFormSchema} from '../../../features/session/sessionSchemas';
import {inviteMember} from '../../../features/team/memberThunks';
import {getErrorMessage} from '../../../features/validation/getErrorMessage';
import {getFieldErrors, parseFields} from '../../../features/validation/validateFields';
import {selectIsOffline} from '../../../features/workspace/workspaceSelectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

export function InviteForm(): ReactElement {
  const {t} = useTranslation('team', {keyPrefix: 'invite'});
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const formik = useFormik({
    initialValues: {email: ''},
    validate: values => getFieldErrors(emailFormSchema, values),
    validateOnBlur: false,
    async onSubmit(values, {resetForm, setFieldError}) {
      const {email} = parseFields(emailFormSchema, values);
      try {
        await dispatch(inviteMember(email));
        resetForm();
        showToast({message: t('sent', {email})});
      } catch (error) {
        setFieldError('email', getErrorMessage(error));
      }
    },
  });

  return (
    <FormikProvider value={formik}>
      <Card>
        <FormTextField
          name="email"
          label={t('label')}
          placeholder={t('placeholder')}
          hint={t(isOffline ? 'offline' : 'hint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={formik.submitForm}
        />
        <Button
          icon="account-plus-outline"
          label={t('submit')}
          isLoading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </Card>
    </FormikProvider>
  );
}
