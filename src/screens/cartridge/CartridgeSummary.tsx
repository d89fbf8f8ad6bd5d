import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ColorDot} from '../../components/ColorDot';
import {LevelBar} from '../../components/LevelBar';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import type {Cartridge} from '../../services/api/types';
import {getStatus} from '../../sync/cartridgeRules';
import {spacing} from '../../theme/tokens';

interface CartridgeSummaryProps {
  cartridge: Cartridge;
  caption: string;
}

/** A card with the cartridge's part number, status and current level. */
export function CartridgeSummary({cartridge, caption}: CartridgeSummaryProps): ReactElement {
  const supply = {color: cartridge.color, supplyType: cartridge.supply_type};
  return (
    <Card>
      <View style={styles.heading}>
        <ColorDot {...supply} />
        <Text variant="partNumber" style={styles.partNumber}>
          {cartridge.part_number}
        </Text>
        <StatusChip status={getStatus(cartridge)} />
      </View>
      <LevelBar levelPct={cartridge.level_pct} thresholdPct={cartridge.threshold_pct} {...supply} />
      <Text variant="secondary">{caption}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  partNumber: {flex: 1},
});
