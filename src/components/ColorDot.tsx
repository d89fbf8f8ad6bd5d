import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getSupplyFills, type SupplyAppearance} from '../theme/supplyColors';
import {useTheme} from '../theme/ThemeProvider';
import {radii} from '../theme/tokens';
import {Stripes} from './Stripes';

export function ColorDot({size = 14, ...supply}: SupplyAppearance & {size?: number}): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.dot, {width: size, height: size}]}>
      <Stripes fills={getSupplyFills(theme, supply)} />
    </View>
  );
}

const styles = StyleSheet.create({dot: {borderRadius: radii.pill, overflow: 'hidden'}});
