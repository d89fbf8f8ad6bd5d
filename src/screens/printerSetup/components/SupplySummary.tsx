import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ColorDot} from '../../../components/ColorDot';
import {LevelBar} from '../../../components/LevelBar';
import {Text} from '../../../components/Text';
import {formatMarkerLevel} from '../../../features/autoRead/describeReading';
import type {Marker} from '../../../platform/printerTypes';
import type {SupplyAppearance} from '../../../theme/supplyColors';
import {spacing} from '../../../theme/tokens';

interface SupplySummaryProps extends SupplyAppearance {
  name: string;
  detail?: string;
  marker?: Marker;
}

/** A supply's name above its reported level, or beside its colour when there is no marker. */
export function SupplySummary({
  name,
  detail,
  marker,
  ...appearance
}: SupplySummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {!marker && <ColorDot {...appearance} />}
        <View style={styles.names}>
          <Text variant="bodyStrong">{name}</Text>
          {detail ? <Text variant="secondary">{detail}</Text> : null}
        </View>
        {marker && (
          <Text variant={marker.levelPct === null ? 'secondary' : 'bodyStrong'}>
            {formatMarkerLevel(marker)}
          </Text>
        )}
      </View>
      {marker && (
        <LevelBar
          levelPct={marker.levelPct ?? 0}
          color={marker.color}
          supplyType={marker.supplyType}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
