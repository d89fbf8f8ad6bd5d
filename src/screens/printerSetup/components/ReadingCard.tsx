import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Icon} from '../../../components/Icon';
import {RowContent} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {getDeviceName} from '../../../features/autoRead/describeReading';
import {isOtherDevice, matchReading} from '../../../features/autoRead/readEdits';
import {selectPrinterCartridges} from '../../../features/cartridges/cartridgeSelectors';
import type {PrinterFormValues} from '../../../features/printerSetup/printerFormValues';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useAppSelector} from '../../../hooks/useStore';
import type {PrinterReading} from '../../../platform/printerTypes';
import type {Printer} from '../../../services/api/types';
import {isCartridge} from '../../../services/printer/markers/createMarkers';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/tokens';
import {joinTexts} from '../../../utils/joinTexts';
import {DraftList} from './DraftList';
import {SupplySummary} from './SupplySummary';

interface ReadingCardProps {
  reading: PrinterReading;
  printer?: Printer;
}

/** What Test connection found: the levels of the printer's cartridges, then the ones to add. */
export function ReadingCard({reading, printer}: ReadingCardProps): ReactElement {
  const {t} = useTranslation('printerSetup');
  const {values} = useFormikContext<PrinterFormValues>();
  const cartridges = useAppSelector(state => selectPrinterCartridges(state, printer?.id ?? ''));
  const {markers} = reading;
  const markerIndices = printer ? matchReading(printer, cartridges, reading) : [];
  const cartridgeCount = markers.filter(isCartridge).length || markers.length;
  const otherCount = markers.length - cartridgeCount;
  const foundText = t('result.found', {count: cartridgeCount});
  useAnnouncement(foundText);
  const hasUnreportedLevel = values.drafts.some(
    ({isSelected, marker_index}) => isSelected && markers[marker_index ?? -1]?.levelPct === null,
  );
  return (
    <Card>
      <View accessible role="status" style={styles.header}>
        <RowContent
          icon="check-circle-outline"
          tone="ok"
          title={getDeviceName(reading) || t('result.unnamed')}
          subtitle={joinTexts([
            foundText,
            otherCount > 0 && t('result.others', {count: otherCount}),
          ])}
        />
      </View>
      {printer && isOtherDevice(printer, reading) && (
        <Banner
          tone="low"
          icon="swap-horizontal"
          message={t('result.otherDevice', {name: printer.name})}
        />
      )}
      <Divider />
      <View style={styles.rows}>
        {markerIndices.map(
          (markerIndex, cartridgeIndex) =>
            markerIndex !== null && (
              <View
                key={markerIndex}
                accessible

                style={styles.trackedRow}>
                <View style={styles.trackedIcon}>
                  <Icon name="link-variant" color="ok" size={22} />
                </View>
                <View style={styles.trackedContent}>
                  <SupplySummary
                    name={cartridges[cartridgeIndex].name}
                    detail={t('result.tracked')}
                    marker={markers[markerIndex]}
                  />
                </View>
              </View>
            ),
        )}
        <DraftList markers={markers} />
      </View>
      {hasUnreportedLevel && <Text variant="secondary">{t('result.unreported')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  rows: {gap: spacing.sm},
  trackedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    marginLeft: -spacing.sm,
  },
  trackedIcon: {width: MIN_TARGET_SIZE, alignItems: 'center'},
  trackedContent: {flex: 1},
});
