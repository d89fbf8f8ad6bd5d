import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useTheme} from '../theme/ThemeProvider';

/** Dims the screen behind an overlay. Screen readers use the overlay's own buttons instead. */
export function Backdrop({onPress}: {onPress(): void}): ReactElement {
  const {colors} = useTheme();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}>
      <Pressable tabIndex={-1} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
