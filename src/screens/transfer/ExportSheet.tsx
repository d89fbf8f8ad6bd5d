import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {DateField} from '../../components/DateField';
import {Divider} from '../../components/Divider';
import {FilterChips} from '../../components/FilterChips';
import {ListRow} from '../../components/ListRow';
import {selectReplacementEntries} from '../../features/transfer/exportSelectors';
import {shareReplacementsCsv} from '../../features/transfer/exportThunks';
import {getDateRange, PERIODS, type Period} from '../../features/transfer/periods';
import {selectIsHistoryLoaded} from '../../features/workspace/workspaceSelectors';
import {useAction} from '../../hooks/useAction';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useAppSelector} from '../../hooks/useStore';
import {formatDate, getToday} from '../../utils/dates';
import {toCents} from '../../utils/money';

const PERIOD_OPTIONS = [...PERIODS, 'custom'] as const;

export function ExportSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation(['transfer', 'common']);
  const formatMoney = useMoneyFormatter();
  const today = getToday();
  const [period, setPeriod] = useState<Period | 'custom'>('last12Months');
  const [customRange, setCustomRange] = useState({start: `${today.slice(0, 4)}-01-01`, end: today});
  const {runAction, isRunning: isSharing} = useAction();
  const range = useMemo(
    () => (period === 'custom' ? customRange : getDateRange(period, Date.now())),
    [period, customRange],
  );
  const isLoaded = useAppSelector(selectIsHistoryLoaded);
  const entries = useAppSelector(state => selectReplacementEntries(state, range));
  const count = entries.length;
  const totalCents = entries.reduce(
    (sum, entry) => sum + toCents(entry.replacement.cost ?? '0'),
    0,
  );
  const summary = count > 0 ? t('export.count', {count}) : t('export.none');

  async function shareFile(): Promise<void> {
    const isShared = await runAction(shareReplacementsCsv(range));
    if (isShared) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t('export.sheetTitle')}
      subtitle={t('export.sheetSubtitle')}
      onClose={onClose}>
      <FilterChips
        label={t('export.period')}
        options={PERIOD_OPTIONS.map(value => ({value, label: t(`export.periods.${value}`)}))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'custom' && (
        <>
          <DateField
            label={t('export.from')}
            value={customRange.start}
            maximumDate={customRange.end}
            onChange={start => setCustomRange({...customRange, start})}
          />
          <DateField
            label={t('export.to')}
            value={customRange.end}
            maximumDate={today}
            onChange={end =>
              setCustomRange({start: end < customRange.start ? end : customRange.start, end})
            }
          />
        </>
      )}
      <Divider />
      <ListRow
        icon="file-table-outline"
        tone={count > 0 ? 'accent' : 'neutral'}
        title={isLoaded ? summary : t('common:loading')}
        subtitle={
          range
            ? t('export.range', {start: formatDate(range.start), end: formatDate(range.end)})
            : t('export.periods.allTime')
        }
        value={count > 0 ? formatMoney(totalCents) : undefined}
        isLoading={!isLoaded}
      />
      <Button
        label={t('export.share')}
        icon="tray-arrow-up"
        isDisabled={!isLoaded || count === 0}
        isLoading={isSharing}
        onPress={shareFile}
      />
    </BottomSheet>
  );
}
