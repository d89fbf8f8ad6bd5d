import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {MIN_TARGET_SIZE, spacing} from '../theme/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface QuantityStepperProps {
  label: string;
  value: number;
  onChange(value: number): void;
  minimum: number;
  maximum: number;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  minimum,
  maximum,
}: QuantityStepperProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(String(value));
  return (
    <View style={styles.row}>
      <IconButton
        variant="tinted"
        icon="minus"
        label={t('decrease', {label})}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="tinted"
        icon="plus"
        label={t('increase', {label})}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {minWidth: MIN_TARGET_SIZE, fontVariant: ['tabular-nums']},
});
