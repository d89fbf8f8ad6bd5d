import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {useInputStyles} from './inputStyles';

interface SearchBarProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchBar({
  label,
  value,
  onChangeText,
  placeholder = label,
  autoFocus,
}: SearchBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({box: {minHeight: 48, paddingRight: spacing.xs}});
