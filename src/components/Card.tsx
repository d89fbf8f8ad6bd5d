import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, spacing} from '../theme/tokens';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, onPress, accessibilityLabel, style}: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
