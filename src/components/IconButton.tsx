import type {ReactElement} from 'react';
import {createThemedStyles} from '../theme/createThemedStyles';
import {getTint} from '../theme/themes';
import {MIN_TARGET_SIZE, radii} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

const iconColors = {plain: 'textSecondary', tinted: 'accent', header: 'onPrimary'} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof iconColors;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const color = iconColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variant === 'tinted' && styles.tinted]}>
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: {backgroundColor: getTint(colors.accent)},
}));
