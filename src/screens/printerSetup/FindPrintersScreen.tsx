import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {ScrollScreen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectPrinter, selectPrinters} from '../../features/printers/printerSelectors';
import {
  classifyDiscovered,
  type DiscoveryEntry,
} from '../../features/printerSetup/classifyDiscovered';
import {movePrinter} from '../../features/printerSetup/printerSetupThunks';
import {useAction} from '../../hooks/useAction';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';
import type {DiscoveredPrinter} from '../../platform/printerTypes';
import type {Printer} from '../../services/api/types';
import {DiscoveryRow} from './components/DiscoveryRow';
import {WaitingCard} from './components/WaitingCard';
import {useDiscovery} from './useDiscovery';

const SECTIONS = ['moved', 'new', 'added'] as const;

export type FindPrintersParams = {
  /** The printer whose address is being looked for. Without it the choice is a new printer. */
  printerId?: string;
  /** The choice returns to the printer form below, rather than opening one. */
  isOpenedFromForm?: boolean;
};

export function FindPrintersScreen({
  route,
}: StaticScreenProps<FindPrintersParams | undefined>): ReactElement {
  const {t} = useTranslation(['printerSetup', 'autoRead', 'common']);
  const navigation = useAppNavigation();
  const {runAction} = useAction();
  const {links} = usePlatform();
  const {printerId, isOpenedFromForm = false} = route.params ?? {};
  const target = useAppSelector(state => selectPrinter(state, printerId ?? ''));
  const printers = useAppSelector(selectPrinters);
  const {status, blocker, printers: discoveredPrinters, restartDiscovery} = useDiscovery();
  const entries = classifyDiscovered(discoveredPrinters, printers);

  function openForm(discovered?: DiscoveredPrinter): void {
    if (isOpenedFromForm) {
      navigation.popTo('PrinterForm', discovered ? {discovered} : {}, {merge: true});
    } else {
      navigation.replace('PrinterForm', {printerId, discovered});
    }
  }

  async function updateAddress({id, name}: Printer, address: string): Promise<void> {
    const isMoved = await runAction(
      movePrinter(id, address),
      t('find.addressUpdated', {name, address}),
    );
    if (isMoved && id === printerId && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function selectEntry({status: entryStatus, discovered, printer}: DiscoveryEntry): void {
    const isTarget = printer !== undefined && printer.id === printerId;
    if (entryStatus === 'moved' && !(isTarget && isOpenedFromForm)) {
      void updateAddress(printer, discovered.address);
    } else if (printer && !isTarget) {
      navigation.push('PrinterDetail', {printerId: printer.id});
    } else {
      openForm(discovered);
    }
  }

  const manualAction = {label: t('find.enterManually'), onPress: () => openForm()};

  function renderContent(): ReactElement {
    if (blocker) {
      const isDenied = blocker === 'access_denied';
      return (
        <EmptyState
          illustration={isDenied ? 'lock' : 'offline'}
          title={t(`autoRead:blocker.${blocker}.title`)}
          message={t(`find.blocked.${blocker}`)}
          action={
            isDenied
              ? {label: t('autoRead:openSettings'), onPress: () => links.openAppSettings()}
              : {label: t('common:retry'), onPress: restartDiscovery}
          }
          secondaryAction={manualAction}
        />
      );
    }
    if (status !== 'searching' && entries.length === 0) {
      const reason = status === 'failed' ? 'failed' : 'empty';
      return (
        <EmptyState
          illustration={status === 'failed' ? 'error' : 'search'}
          title={t(`find.${reason}.title`)}
          message={t(`find.${reason}.message`)}
          action={{label: t('find.searchAgain'), onPress: restartDiscovery}}
          secondaryAction={manualAction}
        />
      );
    }
    return (
      <>
        {SECTIONS.map(section => {
          const rows = entries.filter(entry => entry.status === section);
          return rows.length === 0 ? null : (
            <ListGroup key={section} label={t(`find.section.${section}`)}>
              {rows.map(entry => (
                <DiscoveryRow
                  key={entry.discovered.address}
                  entry={entry}
                  onPress={() => selectEntry(entry)}
                />
              ))}
            </ListGroup>
          );
        })}
        {status === 'searching' ? (
          <WaitingCard title={t('find.searching')} subtitle={t('find.searchingHint')} />
        ) : (
          <Text variant="secondary" isCentered>
            {t('find.missing')}
          </Text>
        )}
        <Button variant="text" size="compact" {...manualAction} />
      </>
    );
  }

  return (
    <ScrollScreen
      title={t('find.title')}
      subtitle={target ? t('find.lookingFor', {name: target.name}) : t('find.onThisWifi')}
      actions={
        entries.length > 0
          ? [{icon: 'refresh', label: t('find.searchAgain'), onPress: restartDiscovery}]
          : []
      }>
      {renderContent()}
    </ScrollScreen>
  );
}
