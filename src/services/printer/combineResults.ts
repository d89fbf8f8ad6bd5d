import type {PrinterReading, ReadFailure, ReadResult} from '../../platform/printerTypes';
import {countCartridgeLevels, fillUnknownLevels} from './markers/mergeLevels';

/** Failures that show that the printer answered, and so say more than a timeout or a refusal. */
const ANSWERED_FAILURES: ReadFailure[] = ['oversized', 'malformed', 'no_levels'];

function mergeReadings(first: PrinterReading, second: PrinterReading): PrinterReading {
  const [base, other] =
    countCartridgeLevels(second.markers) > countCartridgeLevels(first.markers)
      ? [second, first]
      : [first, second];
  return {
    protocol: base.protocol,
    brand: base.brand ?? other.brand,
    model: base.model ?? other.model,
    serialNumber: base.serialNumber ?? other.serialNumber,
    uuid: base.uuid ?? other.uuid,
    markers: fillUnknownLevels(base.markers, other.markers),
  };
}

/** Combines the results of both protocols. The one with more levels leads, and `first` on a tie. */
export function combineResults(first: ReadResult, second: ReadResult): ReadResult {
  if (first.isSuccess) {
    return second.isSuccess
      ? {isSuccess: true, reading: mergeReadings(first.reading, second.reading)}
      : first;
  }
  if (second.isSuccess) {
    return second;
  }
  const failures = [first.failure, second.failure];
  const failure = ANSWERED_FAILURES.find(candidate => failures.includes(candidate));
  return {isSuccess: false, failure: failure ?? first.failure};
}
