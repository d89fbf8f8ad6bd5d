import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {limitNewPrinters, type PlannedPrinter} from '../../../features/transfer/planImport';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {describeAdditions} from '../describeCounts';
import type {ImportBlocker} from '../useImportBlocker';

interface ReviewFooterProps {
  additions: PlannedPrinter[];
  blocker: ImportBlocker | null;
  isMappingComplete: boolean;
  onImport(additions: PlannedPrinter[]): void;
}

export function ReviewFooter({
  additions,
  blocker,
  isMappingComplete,
  onImport,
}: ReviewFooterProps): ReactElement {
  const {t} = useTranslation('transfer');
  const navigation = useAppNavigation();

  if (blocker?.kind === 'plan') {
    const allowed = limitNewPrinters(additions, blocker.allowance);
    return (
      <>
        <Button label={t('limits.upgrade')} onPress={() => navigation.navigate('Paywall')} />
        {allowed.length > 0 && (
          <Button
            label={t('limits.partial', {summary: describeAdditions(allowed)})}
            variant="text"
            size="compact"
            onPress={() => onImport(allowed)}
          />
        )}
      </>
    );
  }
  const emptyLabel = t(isMappingComplete ? 'review.nothingToImport' : 'review.chooseColumns');
  return (
    <Button
      label={
        additions.length > 0
          ? t('review.confirm', {summary: describeAdditions(additions)})
          : emptyLabel
      }
      isDisabled={additions.length === 0 || blocker !== null}
      onPress={() => onImport(additions)}
    />
  );
}
