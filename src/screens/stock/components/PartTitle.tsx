import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import type {Part} from '../../../features/stock/parts';
import {describePart} from '../describePart';
import {SupplyLine} from './SupplyLine';

export function PartTitle({part}: {part: Part}): ReactElement {
  return (
    <View style={styles.title}>
      <Text variant="partNumber">{part.partNumber}</Text>
      <SupplyLine cartridge={part.cartridges[0]} text={describePart(part)} />
    </View>
  );
}

const styles = StyleSheet.create({title: {flexShrink: 1, gap: 2}});
