import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {getTint, type Tone} from '../theme/themes';
import {radii, spacing} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'accent', icon}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: getTint(colors[tone])}]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  label: {flexShrink: 1},
});
