import {useEffect, type ComponentType} from 'react';
import type {DatePickerProps} from '../../src/platform/types';

export interface FakeDatePicker {
  /** Renders nothing. */
  Component: ComponentType<DatePickerProps>;
  /** The props of the open picker, so that a test can call `onSelect` or `onDismiss`. */
  openProps: DatePickerProps | null;
}

export function createFakeDatePicker(): FakeDatePicker {
  function DatePicker(props: DatePickerProps): null {
    useEffect(() => {
      fake.openProps = props;
      return () => {
        fake.openProps = null;
      };
    }, [props]);
    return null;
  }
  const fake: FakeDatePicker = {Component: DatePicker, openProps: null};
  return fake;
}
