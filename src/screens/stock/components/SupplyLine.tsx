import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ColorDot} from '../../../components/ColorDot';
import {Text} from '../../../components/Text';
import type {Cartridge} from '../../../services/api/types';

interface SupplyLineProps {
  /** Gives the dot its colour. */
  cartridge?: Cartridge;
  text: string;
}

export function SupplyLine({cartridge, text}: SupplyLineProps): ReactElement {
  return (
    <View style={styles.line}>
      {cartridge && (
        <ColorDot size={10} color={cartridge.color} supplyType={cartridge.supply_type} />
      )}
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
});
