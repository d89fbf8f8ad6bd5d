import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTabScreen} from '../hooks/useIsTabScreen';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radii, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress(): void;
}

export function FloatingButton({label, onPress}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = spacing.lg + (useIsTabScreen() ? 0 : insets.bottom);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, {bottom}]}>
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
