import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/ConfirmDialog';

/**
 * Asks before the screen is removed while `isDirty` is true.
 * Returns a function that disables the warning; call it after a save, before navigating.
 */
export function useDiscardWarning(isDirty: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const canLeave =
      isDisabled.current ||
      (await askConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
