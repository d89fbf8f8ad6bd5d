import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: the button role, and the pressed and disabled appearance. */
export function Touchable({isDisabled = false, style, ...props}: TouchableProps): ReactElement {
  const isDimmed = isDisabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...props}
      style={({pressed}) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}, disabled: {opacity: 0.45}});
