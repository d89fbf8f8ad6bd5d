import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';

export interface Suggestion {
  label: string;
  onPress(): void;
}

/** Values from the workspace that fill in the field above with one tap. */
export function Suggestions({suggestions}: {suggestions: Suggestion[]}): ReactElement | null {
  const {t} = useTranslation('cartridge', {keyPrefix: 'form'});
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Text variant="secondary">{t('suggestions')}</Text>
      <View style={styles.buttons}>
        {suggestions.map(({label, onPress}) => (
          <Button
            key={label}
            variant="tinted"
            size="compact"
            label={label}
            accessibilityLabel={t('useSuggestion', {value: label})}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs, marginTop: -spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {maxWidth: '100%'},
});
