import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/IconBox';
import {Note} from '../../../components/Note';
import {StatusChip} from '../../../components/StatusChip';
import {SwipeRow} from '../../../components/SwipeRow';
import {Text} from '../../../components/Text';
import {isLevelStale} from '../../../features/forecast/forecast';
import {describePrinter} from '../../../features/printers/describePrinter';
import type {PrinterSummary} from '../../../features/printers/printerSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Cartridge} from '../../../services/api/types';
import {spacing} from '../../../theme/tokens';
import {compareStrings} from '../../../utils/collections';
import {formatAge} from '../../../utils/dates';
import {joinTexts} from '../../../utils/joinTexts';
import {usePrinterActions} from '../../printer/usePrinterActions';
import {LevelGrid} from './LevelGrid';

/** Scaled with the font, so that large text moves the status to a second line. */
const MIN_TITLE_WIDTH = 96;

interface PrinterRowProps {
  summary: PrinterSummary;
  now: number;
}

function UnmemoizedPrinterRow({summary, now}: PrinterRowProps): ReactElement {
  const {t} = useTranslation(['dashboard', 'cartridge']);
  const {fontScale} = useWindowDimensions();
  const navigation = useAppNavigation();
  const {printer, cartridges, counts, worstStatus} = summary;
  const {edit, duplicate, remove} = usePrinterActions(printer);

  const description = describePrinter(printer);
  const countsText =
    joinTexts(
      (['ok', 'low', 'out'] as const).map(
        status => counts[status] > 0 && t(`row.counts.${status}`, {count: counts[status]}),
      ),
    ) || t('row.noCartridges');
  const latest = getLatestUpdated(cartridges);
  const age = latest && formatAge(latest.level_updated_at, now);
  const staleCount = cartridges.filter(cartridge => isLevelStale(cartridge, now)).length;
  const staleText = staleCount > 0 && t('row.stale', {count: staleCount});
  const readFailureText =
    printer.auto_read && printer.last_read_error !== null && t('row.readFailed');
  const updatedText =
    age && t('cartridge:updated', {source: t(`cartridge:source.${latest.level_source}`), age});

  return (
    <SwipeRow
      accessibilityLabel={joinTexts(
        [printer.name, description, countsText, updatedText, staleText, readFailureText],
        ', ',
      )}
      actions={[edit, duplicate, remove]}
      onPress={() => navigation.navigate('PrinterDetail', {printerId: printer.id})}>
      <Card>
        <View style={styles.heading}>
          <IconBox icon="printer" />
          <View style={[styles.titles, {minWidth: MIN_TITLE_WIDTH * fontScale}]}>
            <Text variant="rowTitle" numberOfLines={2}>
              {printer.name}
            </Text>
            {description ? (
              <Text variant="secondary" numberOfLines={2}>
                {description}
              </Text>
            ) : null}
          </View>
          {worstStatus && <StatusChip status={worstStatus} />}
        </View>
        {cartridges.length > 0 && <LevelGrid cartridges={cartridges} />}
        <View style={styles.footer}>
          <View style={styles.facts}>
            <Text variant="secondary">{countsText}</Text>
            {age && <Note icon={latest.level_source === 'auto' ? 'wifi' : 'pencil'} text={age} />}
          </View>
          {staleText && <Note icon="clock-alert-outline" color="low" text={staleText} />}
          {readFailureText && <Note icon="wifi-alert" color="low" text={readFailureText} />}
        </View>
      </Card>
    </SwipeRow>
  );
}

export const PrinterRow = memo(UnmemoizedPrinterRow);

function getLatestUpdated(cartridges: Cartridge[]): Cartridge | undefined {
  return [...cartridges].sort((left, right) =>
    compareStrings(right.level_updated_at, left.level_updated_at),
  )[0];
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  footer: {gap: spacing.xs, marginTop: -spacing.xs},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
