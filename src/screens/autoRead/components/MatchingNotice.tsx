import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {selectLatestReading} from '../../../features/autoRead/autoReadSelectors';
import {flagCompatibleMarkers} from '../../../features/autoRead/matchMarkers';
import {isOtherDevice, matchReading} from '../../../features/autoRead/readEdits';
import {selectPrinterCartridges} from '../../../features/cartridges/cartridgeSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import type {Printer} from '../../../services/api/types';

/** Offers the next step when the latest reading has levels that no cartridge received. */
export function MatchingNotice({printer}: {printer: Printer}): ReactElement | null {
  const {t} = useTranslation('autoRead');
  const navigation = useAppNavigation();
  const printerId = printer.id;
  const reading = useAppSelector(state => selectLatestReading(state, printerId));
  const cartridges = useAppSelector(state => selectPrinterCartridges(state, printerId));
  if (!reading || isOtherDevice(printer, reading)) {
    return null;
  }
  if (cartridges.length === 0) {
    const onPress = (): void =>
      navigation.navigate('PrinterForm', {printerId, startsAutoRead: true});
    return (
      <Banner
        message={t('untracked.message')}
        actions={[{label: t('untracked.action'), onPress}]}
      />
    );
  }

  const markerIndices = matchReading(printer, cartridges, reading);
  const ambiguous = cartridges.filter(
    (cartridge, cartridgeIndex) =>
      markerIndices[cartridgeIndex] === null &&
      flagCompatibleMarkers([cartridge], reading.markers).some(
        (isCompatible, markerIndex) => isCompatible && !markerIndices.includes(markerIndex),
      ),
  );
  if (ambiguous.length === 0) {
    return null;
  }
  const [first] = ambiguous;
  const names = ambiguous.map(({name}) => name).join(', ');
  return (
    <Banner
      icon="help-circle-outline"
      message={t('unmatched.message', {count: ambiguous.length, names})}
      actions={[
        {
          label: t('unmatched.action', {name: first.name}),
          onPress: () => navigation.navigate('CartridgeForm', {printerId, cartridgeId: first.id}),
        },
      ]}
    />
  );
}
