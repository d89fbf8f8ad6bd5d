import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {spacing} from '../theme/tokens';
import {Field, type FieldProps} from './Field';
import {useInputStyles} from './inputStyles';
import {Text} from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A unit after the value, such as `%`. */
  suffix?: string;
  /** A control beside the input, such as a compact `Button`. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{label, hint, error, isOptional, isLabelHidden}}>
      <View style={styles.row}>
        <View
          style={[
            inputStyles.box,
            styles.box,
            trailing ? styles.boxBesideControl : null,
            isFocused && inputStyles.focused,
            error ? inputStyles.invalid : null,
          ]}>
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.chart}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[inputStyles.input, inputProps.multiline && inputStyles.multiline, style]}
          />
          {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        </View>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  box: {flex: 1},
  boxBesideControl: {minWidth: 150},
});
