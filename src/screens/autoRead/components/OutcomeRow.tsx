import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ColorDot} from '../../../components/ColorDot';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {ReadOutcome} from '../../../features/autoRead/autoReadSlice';
import {formatMarkerLevel} from '../../../features/autoRead/describeReading';
import {selectPrinter} from '../../../features/printers/printerSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {isCartridge} from '../../../services/printer/markers/createMarkers';
import {spacing} from '../../../theme/tokens';

export const OUTCOME_ROW_HEIGHT = 26;
const MAX_VISIBLE_LEVELS = 4;

export function OutcomeRow({outcome}: {outcome: ReadOutcome}): ReactElement {
  const {t} = useTranslation('autoRead');
  const {printerId, error, reading} = outcome;
  const name = useAppSelector(state => selectPrinter(state, printerId)?.name);
  const markers = (reading?.markers ?? [])
    .filter(marker => isCartridge(marker) && marker.levelPct !== null)
    .slice(0, MAX_VISIBLE_LEVELS);
  return (
    <View accessible style={styles.row}>
      <Icon name={error ? 'alert-circle' : 'check-circle'} size={16} color={error ? 'low' : 'ok'} />
      <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {error ? (
        <Text variant="secondary" color="low">
          {t(`shortError.${error}`)}
        </Text>
      ) : (
        markers.map((marker, index) => (
          <View key={index} style={styles.level}>
            <ColorDot color={marker.color} size={8} />
            <Text variant="caption">{formatMarkerLevel(marker)}</Text>
          </View>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: OUTCOME_ROW_HEIGHT,
  },
  name: {flex: 1, minWidth: 48},
  level: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2},
});
