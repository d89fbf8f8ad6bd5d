import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {MIN_TARGET_SIZE, radii, spacing} from '../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface FilterChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A wrapping row of chips, of which one is selected. */
export function FilterChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selected]}>
              {option.leading}
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: {minWidth: MIN_TARGET_SIZE, maxWidth: '100%', paddingVertical: spacing.xs},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1, fontSize: 14, lineHeight: 20},
}));
