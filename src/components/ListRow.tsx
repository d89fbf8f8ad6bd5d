import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/themes';
import {spacing} from '../theme/tokens';
import {joinTexts} from '../utils/joinTexts';
import {Icon, type IconName} from './Icon';
import {IconBox} from './IconBox';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon box. */
  leading?: ReactNode;
  isDestructive?: boolean;
  /** Truncates `title` and `subtitle` to this many lines each. */
  maxLineCount?: number;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** May be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <Text variant="bodyStrong" style={rowStyles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isLoading ? <Spinner /> : hasChevron && <Icon name="chevron-right" />}
    </>
  );
  if (!onPress) {
    return <View style={rowStyles.row}>{content}</View>;
  }
  const texts = [contentProps.title, contentProps.subtitle, value];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? joinTexts(texts, ', ')}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={rowStyles.row}>
      {content}
    </Touchable>
  );
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  isDestructive,
  maxLineCount,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconBox icon={icon} tone={isDestructive ? 'out' : tone} />)}
      <View style={rowStyles.texts}>
        <Text
          variant="rowTitle"
          color={isDestructive ? 'out' : 'text'}
          numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
});
