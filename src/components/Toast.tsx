import {createContext, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useTheme} from '../theme/ThemeProvider';
import {radii, spacing} from '../theme/tokens';
import {Button} from './Button';
import {IconBox} from './IconBox';
import {Text} from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 84;

const toastIcons = {
  ok: 'check-circle-outline',
  accent: 'information-outline',
  low: 'alert-outline',
  out: 'alert-circle-outline',
} as const;

export interface ToastOptions {
  message: string;
  /** Defaults to `ok`; `out` is for failures. */
  tone?: keyof typeof toastIcons;
  action?: {label: string; onPress(): void};
}

const ToastContext = createContext<((toast: ToastOptions) => void) | null>(null);

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action || toast.tone === 'out' || toast.tone === 'low';
    const timer = setTimeout(() => setToast(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} keyboardHeight={keyboardHeight} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: ToastOptions) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

interface ToastProps extends ToastOptions {
  keyboardHeight: number;
  onClose(): void;
}

function Toast({message, tone = 'ok', action, keyboardHeight, onClose}: ToastProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, {bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET}]}>
      <Animated.View
        entering={FadeInDown.duration(200)}
        style={[styles.toast, !action && styles.passive, {borderLeftColor: colors[tone]}]}>
        <IconBox icon={toastIcons[tone]} tone={tone} />
        <Text
          role={tone === 'out' ? 'alert' : 'status'}
          variant="bodyStrong"
          style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            size="compact"
            label={action.label}
            style={styles.action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  layer: {position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  passive: {pointerEvents: 'none'},
  message: {flex: 1},
  action: {maxWidth: '40%'},
}));
