import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isOptional?: boolean;
  isLabelHidden?: boolean;
}

/** The label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label" color="accent">
            {label}
          </Text>
          {isOptional && <Text variant="secondary">{t('optional')}</Text>}
        </View>
      )}
      {children}
      {error ? (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="out" />
          <Text role="alert" variant="secondaryStrong" color="out" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 18,
  },
  errorRow: {flexDirection: 'row', gap: spacing.xs},
  errorText: {flex: 1},
});
