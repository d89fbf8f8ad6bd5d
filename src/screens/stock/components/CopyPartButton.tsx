import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useCopyText} from '../hooks/useCopyText';

export function CopyPartButton({partNumber}: {partNumber: string}): ReactElement {
  const {t} = useTranslation('stock');
  const copyText = useCopyText();
  return (
    <IconButton
      variant="tinted"
      icon="content-copy"
      label={t('copy', {partNumber})}
      onPress={() => copyText(partNumber, t('copied', {partNumber}))}
    />
  );
}
