import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/TextField';
import {codeFormSchema} from '../../../features/session/sessionSchemas';
import {requestCode, signIn} from '../../../features/session/sessionThunks';
import {getErrorMessage} from '../../../features/validation/getErrorMessage';
import {
  getFieldErrors,
  parseFields,
  validateFields,
} from '../../../features/validation/validateFields';
import {useAndroidBack} from '../../../hooks/useAndroidBack';
import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';
import {useAppDispatch} from '../../../hooks/useStore';
import {ApiError} from '../../../services/api/errors';
import {COMPACT_FONT_SCALE, spacing} from '../../../theme/tokens';
import {useCountdown} from '../useCountdown';
import {FormHeading} from './FormHeading';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeForm({email, onChangeEmail}: CodeFormProps): ReactElement {
  const {t} = useTranslation('signIn', {keyPrefix: 'code'});
  const dispatch = useAppDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const [resendSeconds, setResendSeconds] = useCountdown(RESEND_DELAY_SECONDS);
  const [resendState, setResendState] = useState<'idle' | 'sending' | 'sent'>('idle');
  const form = useFormik({
    initialValues: {code: ''},
    validate: values => getFieldErrors(codeFormSchema, values),
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values, {setFieldError}) {
      try {
        await dispatch(signIn(email, parseFields(codeFormSchema, values).code));
      } catch (error) {
        setFieldError('code', getErrorMessage(error));
        if (error instanceof ApiError && error.code === 'code_expired') {
          setResendSeconds(0);
        }
      }
    },
  });
  useAndroidBack(onChangeEmail);

  // A code allows five attempts, so a second submit must not repeat one that is in flight.
  function submitCode(): void {
    if (!form.isSubmitting) {
      form.submitForm();
    }
  }

  const submitCompleteCode = useEffectEvent((code: string): void => {
    if (!validateFields(codeFormSchema, {code}).errors) {
      submitCode();
    }
  });
  useEffect(() => submitCompleteCode(form.values.code), [form.values.code]);

  function changeCode(code: string): void {
    form.setFieldError('code', undefined);
    form.setFieldValue('code', code);
  }

  async function resendCode(): Promise<void> {
    setResendState('sending');
    const isSent = await dispatchWithToast(requestCode(email));
    setResendState(isSent ? 'sent' : 'idle');
    if (isSent) {
      form.resetForm();
      setResendSeconds(RESEND_DELAY_SECONDS);
    }
  }

  return (
    <>
      <FormHeading title={t('title')} explanation={t('explanation', {email})} />
      <TextField
        label={t('label')}
        value={form.values.code}
        error={form.errors.code}
        hint={resendState === 'sent' ? t('resent') : undefined}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        inputMode="numeric"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.code}
      />
      <Button label={t('submit')} isLoading={form.isSubmitting} onPress={submitCode} />
      <View style={styles.links}>
        <Button variant="text" size="compact" label={t('changeEmail')} onPress={onChangeEmail} />
        <Button
          variant="text"
          size="compact"
          label={resendSeconds > 0 ? t('resendIn', {seconds: resendSeconds}) : t('resend')}
          isDisabled={resendSeconds > 0}
          isLoading={resendState === 'sending'}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 26, fontWeight: '700', letterSpacing: 8, textAlign: 'center'},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -spacing.sm,
  },
});
