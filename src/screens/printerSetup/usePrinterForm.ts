import {useFormik, type FormikProps} from 'formik';
import {useEffect, useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'react-redux';
import {isOtherDevice, matchReading} from '../../features/autoRead/readEdits';
import {selectPrinterCartridges} from '../../features/cartridges/cartridgeSelectors';
import {selectPrinterSummaries} from '../../features/printers/printerSelectors';
import {createMarkerDrafts, type CartridgeDraft} from '../../features/printerSetup/cartridgeDrafts';
import {
  createDuplicateValues,
  createFormValues,
  getFillableDetails,
  getDiscoveredDetails,
  getFormErrors,
  getReadingDetails,
  parseConnection,
  removeReading,
  type DeviceDetails,
  type PrinterFormValues,
} from '../../features/printerSetup/printerFormValues';
import {suggestPartNumbers} from '../../features/printerSetup/suggestPartNumbers';
import {useDiscardWarning} from '../../hooks/useDiscardWarning';
import type {DiscoveredPrinter, PrinterReading} from '../../platform/printerTypes';
import type {Printer} from '../../services/api/types';
import type {RootState} from '../../store';
import {useRetryWhenUnblocked} from '../autoRead/useRetryWhenUnblocked';
import {useConnectionTest, type TestState} from './useConnectionTest';
import {useSavePrinter} from './useSavePrinter';

export interface PrinterFormOptions {
  /** The printer to edit. */
  printer?: Printer;
  /** The printer to duplicate. */
  original?: Printer;
  startsAutoRead: boolean;
  discovered?: DiscoveredPrinter;
}

interface PrinterFormState {
  formik: FormikProps<PrinterFormValues>;
  test: TestState;
  startTest(): void;
  /** Forgets the test and what it found, once the address no longer belongs to it. */
  discardTest(): void;
  /** Sets the drafts, with part numbers suggested for the form's model. */
  setDrafts(drafts: CartridgeDraft[]): void;
}

export function usePrinterForm({
  printer,
  original,
  startsAutoRead,
  discovered,
}: PrinterFormOptions): PrinterFormState {
  const store = useStore<RootState>();
  const {test, runTest, resetTest} = useConnectionTest(printer?.id);
  const [storedValues] = useState(() =>
    original
      ? createDuplicateValues(original, selectPrinterCartridges(store.getState(), original.id))
      : createFormValues(printer),
  );
  /** The values that came from a device. Another device may replace them, unlike typed ones. */
  const filledDetails = useRef<Partial<DeviceDetails>>({});
  const savePrinter = useSavePrinter(printer, storedValues);
  const formik = useFormik<PrinterFormValues>({
    initialValues: {...storedValues, auto_read: storedValues.auto_read || startsAutoRead},
    validate: getFormErrors,
    onSubmit: (values): Promise<void> =>
      savePrinter(values, test.status === 'passed' ? test : null, allowLeaving),
  });
  const allowLeaving = useDiscardWarning(formik.dirty);

  function addDetails(
    values: PrinterFormValues,
    details: Partial<DeviceDetails>,
  ): PrinterFormValues {
    const fillable = getFillableDetails(values, details, filledDetails.current);
    Object.assign(filledDetails.current, fillable);
    return {...values, ...fillable};
  }

  function addSuggestions(values: PrinterFormValues): PrinterFormValues {
    const summaries = selectPrinterSummaries(store.getState());
    return {...values, drafts: suggestPartNumbers(values.drafts, values, summaries)};
  }

  function addReading(values: PrinterFormValues, reading: PrinterReading): PrinterFormValues {
    const cartridges = printer ? selectPrinterCartridges(store.getState(), printer.id) : [];
    const markerIndices = printer ? matchReading(printer, cartridges, reading) : [];
    const drafts = createMarkerDrafts(reading.markers, values.drafts, {cartridges, markerIndices});
    const {name, ...modelDetails} = getReadingDetails(reading);
    if (printer && isOtherDevice(printer, reading)) {
      filledDetails.current = {brand: values.brand, model: values.model};
    }
    // The name announced on the network is often one that the office chose.
    const isAnnounced = values.ip_address === discovered?.address;
    return addSuggestions(
      addDetails({...values, drafts}, isAnnounced ? modelDetails : {name, ...modelDetails}),
    );
  }

  function testValues(values: PrinterFormValues): void {
    const connection = parseConnection(values);
    if (connection) {
      Keyboard.dismiss();
      void runTest({
        address: connection.ip_address,
        snmpCommunity: connection.snmp_community,
        preferredProtocol:
          test.status === 'passed' ? test.reading.protocol : printer?.read_protocol,
      });
    } else {
      void formik.validateForm();
    }
  }

  const applyTest = useEffectEvent((result: TestState): void => {
    if (result.status === 'passed') {
      void formik.setValues(addReading(formik.values, result.reading));
    } else if (result.status === 'failed' || result.status === 'blocked') {
      void formik.setValues(removeReading(formik.values));
    }
  });
  useLayoutEffect(() => applyTest(test), [test]);

  const applyParams = useEffectEvent((choice?: DiscoveredPrinter): void => {
    if (choice) {
      const values = addDetails(
        {...removeReading(formik.values), auto_read: true, ip_address: choice.address},
        printer ? {} : getDiscoveredDetails(choice),
      );
      void formik.setValues(values);
      testValues(values);
    } else if (startsAutoRead) {
      testValues(formik.values);
    }
  });
  useEffect(() => applyParams(discovered), [discovered]);

  const startTest = (): void => testValues(formik.values);
  useRetryWhenUnblocked(test.status === 'blocked' ? test.blocker : null, startTest);

  return {
    formik,
    test,
    startTest,
    discardTest() {
      resetTest();
      void formik.setFieldValue('drafts', removeReading(formik.values).drafts, false);
    },
    setDrafts(drafts) {
      void formik.setValues(addSuggestions({...formik.values, drafts}));
    },
  };
}
