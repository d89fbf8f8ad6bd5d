import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/themes';
import {spacing} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A line of secondary text after a small icon. */
export function Note({icon, text, color = 'textSecondary'}: NoteProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%'},
  text: {flexShrink: 1},
});
