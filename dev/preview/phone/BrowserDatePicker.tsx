import {useState, type FormEvent, type ReactElement} from 'react';
import {Modal} from 'react-native';
import type {DatePickerProps} from '../../../src/platform/types';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.value);
  const colorScheme = props.isDark ? 'dark' : 'light';

  function submitDate(event: FormEvent): void {
    event.preventDefault();
    props.onSelect(date);
  }

  return (
    <Modal transparent aria-label="Date picker" onRequestClose={props.onDismiss}>
      <form className="date-picker" style={{colorScheme}} onSubmit={submitDate}>
        <input
          type="date"
          aria-label="Choose a date"
          required
          max={props.maximumDate}
          value={date}
          onChange={event => setDate(event.target.value)}
        />
        <button type="submit">OK</button>
        <button type="button" onClick={props.onDismiss}>
          Cancel
        </button>
      </form>
    </Modal>
  );
}
