import {format, parseISO} from 'date-fns';
import {useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {useTheme} from '../theme/ThemeProvider';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {useInputStyles} from './inputStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, as is `maximumDate`. */
  value: string;
  maximumDate: string;
  onChange(date: string): void;
}

export function DateField({
  value,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const {DatePicker} = usePlatform();
  const {isDark} = useTheme();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = format(parseISO(value), 'EEE, MMM d, yyyy');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${dateText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        style={[inputStyles.box, isOpen && inputStyles.focused]}>
        <Text style={styles.date}>{dateText}</Text>
        <Icon name="calendar-outline" color="accent" />
      </Touchable>
      {isOpen && (
        <DatePicker
          value={value}
          maximumDate={maximumDate}
          isDark={isDark}
          onSelect={date => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({date: {flex: 1, fontSize: 16}});
