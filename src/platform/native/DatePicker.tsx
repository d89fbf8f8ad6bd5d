import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Modal, Pressable, StyleSheet, View} from 'react-native';
import {toDate} from '../../utils/dates';
import type {DatePickerProps} from '../types';

const IOS_COLORS = {
  light: {card: '#FFFFFF', accent: '#4F46E5'},
  dark: {card: '#1E293B', accent: '#A5B4FC'},
};

/** Opens the system dialog. The library's component would reopen it whenever a callback changes. */
export function AndroidDatePicker({value, maximumDate, ...props}: DatePickerProps): null {
  const handleSelect = useEffectEvent((date: Date) => props.onSelect(toDate(date)));
  const handleDismiss = useEffectEvent(() => props.onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      maximumDate: endOfDay(parseISO(maximumDate)),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value, maximumDate]);

  return null;
}

/** Shows the system calendar in a dialog. Changing its month also changes the date, hence Done. */
export function IosDatePicker({
  value,
  maximumDate,
  isDark,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const [date, setDate] = useState(() => parseISO(value));
  const themeVariant = isDark ? 'dark' : 'light';
  const colors = IOS_COLORS[themeVariant];

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop} accessibilityViewIsModal onAccessibilityEscape={onDismiss}>
        <Pressable style={StyleSheet.absoluteFill} accessible={false} onPress={onDismiss} />
        <View style={[styles.card, {backgroundColor: colors.card}]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            maximumDate={endOfDay(parseISO(maximumDate))}
            themeVariant={themeVariant}
            accentColor={colors.accent}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.actions}>
            <Button title={t('cancel')} color={colors.accent} onPress={onDismiss} />
            <Button
              title={t('done')}
              color={colors.accent}
              onPress={() => onSelect(toDate(date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(15, 23, 42, 0.55)',
  },
  card: {borderRadius: 20, paddingVertical: 8},
  actions: {flexDirection: 'row', justifyContent: 'space-between', padding: 8},
});
