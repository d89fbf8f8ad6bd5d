import {getMonth} from '../../features/insights/months';
import {useNow} from '../../hooks/useNow';
import {getToday} from '../../utils/dates';

/** The month of the device's calendar, which also dates new replacements. */
export function useCurrentMonth(): string {
  // Renders again once a minute, so that an open screen follows the turn of the month.
  useNow();
  return getMonth(getToday());
}
