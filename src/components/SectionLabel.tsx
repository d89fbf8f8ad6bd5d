import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

interface SectionLabelProps {
  label: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>;
}

export function SectionLabel({label, action}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" style={styles.label}>
        {label}
      </Text>
      {action && <Button variant="text" size="compact" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: {flexShrink: 1},
  action: {marginVertical: -spacing.md, marginRight: -spacing.sm},
});
