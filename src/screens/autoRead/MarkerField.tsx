import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ColorDot} from '../../components/ColorDot';
import {Field} from '../../components/Field';
import {Icon} from '../../components/Icon';
import {useInputStyles} from '../../components/inputStyles';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {isReadable, selectLatestReading} from '../../features/autoRead/autoReadSelectors';
import {getMarkerLabels} from '../../features/autoRead/describeReading';
import {hasOtherMarkerList} from '../../features/autoRead/readEdits';
import {selectPrinter} from '../../features/printers/printerSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {spacing} from '../../theme/tokens';
import {MarkerSheet} from './components/MarkerSheet';
import {useReadNow} from './useReadNow';

interface MarkerFieldProps {
  printerId: string;
  /** The cartridge's `marker_index`. Null matches by name. */
  value: number | null;
  onChange(markerIndex: number | null): void;
}

/** Chooses the reported marker that a cartridge follows. Empty for a manual printer. */
export function MarkerField({printerId, value, onChange}: MarkerFieldProps): ReactElement | null {
  const {t} = useTranslation('autoRead');
  const inputStyles = useInputStyles();
  const printer = useAppSelector(state => selectPrinter(state, printerId));
  const reading = useAppSelector(state => selectLatestReading(state, printerId));
  const read = useReadNow(printerId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isReadable(printer)) {
    return null;
  }
  const markers = reading && !hasOtherMarkerList(printer, reading) ? reading.markers : [];
  const marker = value === null ? undefined : markers[value];
  const valueText =
    value === null
      ? t('marker.automatic')
      : (getMarkerLabels(markers)[value] ?? t('marker.numbered', {number: value + 1}));

  function openSheet(): void {
    setIsSheetOpen(true);
    if (markers.length === 0) {
      void read.readNow();
    }
  }

  return (
    <Field label={t('marker.label')} hint={value === null ? undefined : t('marker.hint')}>
      <Touchable
        aria-label={`${t('marker.label')}, ${valueText}`}
        onPress={openSheet}
        style={inputStyles.box}>
        {marker ? <ColorDot {...marker} /> : <Icon name="wifi" size={20} color="accent" />}
        <Text style={styles.value}>{valueText}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isSheetOpen && (
        <MarkerSheet
          printer={printer}
          markers={markers}
          value={value}
          isReading={read.isReading}
          blocker={read.blocker}
          onRetry={read.readNow}
          onSelect={markerIndex => {
            setIsSheetOpen(false);
            onChange(markerIndex);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({value: {flex: 1, fontSize: 16, paddingVertical: spacing.md}});
