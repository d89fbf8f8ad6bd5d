import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {
  selectLatestReading,
  type ReadablePrinter,
} from '../../../features/autoRead/autoReadSelectors';
import {getDeviceName} from '../../../features/autoRead/describeReading';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import type {ReadErrorCode} from '../../../services/api/types';

interface ReadErrorNoticeProps {
  printer: ReadablePrinter;
  error: ReadErrorCode;
  onAcceptDevice(): void;
}

export function ReadErrorNotice({
  printer,
  error,
  onAcceptDevice,
}: ReadErrorNoticeProps): ReactElement {
  const {t} = useTranslation('autoRead');
  const navigation = useAppNavigation();
  const {id: printerId, ip_address: address} = printer;
  const reading = useAppSelector(state => selectLatestReading(state, printerId));
  const findAction = {
    label: t('card.findPrinter'),
    onPress: () => navigation.navigate('FindPrinters', {printerId}),
  };

  if (error === 'device_mismatch') {
    const device = reading ? getDeviceName(reading) : '';
    return (
      <Banner
        tone="low"
        icon="swap-horizontal"
        title={t('mismatch.title')}
        message={t(device ? 'mismatch.namedMessage' : 'mismatch.message', {address, device})}
        actions={[findAction, {label: t('mismatch.accept'), onPress: onAcceptDevice}]}
      />
    );
  }

  const changeAction = {
    label: t('card.changeAddress'),
    onPress: () => navigation.navigate('PrinterForm', {printerId}),
  };
  return (
    <Banner
      tone="out"
      title={t('unreachable')}
      message={t(`error.${error}`)}
      actions={error === 'no_levels' ? [] : [findAction, changeAction]}
    />
  );
}
