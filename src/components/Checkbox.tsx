import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COMPACT_FONT_SCALE, MIN_TARGET_SIZE, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** A short visible word under the box. */
  caption?: string;
  /** Visible content beside the box, inside its touch target. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  caption,
  children,
}: CheckboxProps): ReactElement {
  const color = isChecked ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}

      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <View style={styles.box}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={color}
        />
        {caption ? (
          <Text variant="caption" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {caption}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  box: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {flex: 1},
});
