import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import type {ColorName} from '../theme/themes';
import {COMPACT_FONT_SCALE, typography, type TextVariant} from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `label` variants, otherwise to `text`. */
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const {colors} = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'text';
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE : undefined}
      {...props}
      style={[
        typography[variant],
        {color: colors[color ?? defaultColor]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
