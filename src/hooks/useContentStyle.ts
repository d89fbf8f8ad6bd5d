import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/tokens';
import {useIsTabScreen} from './useIsTabScreen';

const FLOATING_BUTTON_CLEARANCE = 72;

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle({hasFloatingButton = false} = {}): ViewStyle {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  return {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.lg + bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}
