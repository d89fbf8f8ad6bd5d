import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {getTint} from '../theme/themes';
import {MIN_TARGET_SIZE, radii, spacing} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const labelColors = {
  primary: 'onPrimary',
  tinted: 'accent',
  text: 'accent',
  destructive: 'onPrimary',
  destructiveText: 'out',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof labelColors;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Tells apart buttons that share a `label`. It should begin with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = labelColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}>
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="rowTitle"
        color={color}
        isCentered
        style={[styles.label, size === 'compact' && styles.compactLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  regular: {minHeight: 52, paddingHorizontal: spacing.xl, borderRadius: radii.button},
  compact: {minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md, borderRadius: radii.input},
  primary: {backgroundColor: colors.primary},
  tinted: {backgroundColor: getTint(colors.accent)},
  text: {paddingHorizontal: spacing.sm},
  destructive: {backgroundColor: colors.destructive},
  destructiveText: {paddingHorizontal: spacing.sm},
  label: {flexShrink: 1},
  compactLabel: {fontSize: 14, lineHeight: 20},
}));
