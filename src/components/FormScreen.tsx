import {useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, TextInput, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import {spacing} from '../theme/tokens';
import {FormScrollView} from './FormScrollView';
import {FormInputsContext} from './FormTextField';
import {Screen, type ScreenProps} from './Screen';

interface FormScreenProps extends ScreenProps {
  /** Pinned under the content and above the keyboard; usually one `Button`. */
  footer: ReactNode;
}

export function FormScreen({children, footer, ...headerProps}: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [inputsByName] = useState(() => new Map<string, TextInput>());
  return (
    <Screen {...headerProps}>
      {/* The offset lets the keyboard cover the footer's bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}>
        <FormScrollView>
          <FormInputsContext value={inputsByName}>{children}</FormInputsContext>
        </FormScrollView>
        {footer ? (
          <View style={[styles.footer, {paddingBottom: insets.bottom + spacing.md}]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  body: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
