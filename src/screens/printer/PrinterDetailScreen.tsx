import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useActionMenu} from '../../components/ActionMenu';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {selectPrinterCartridges} from '../../features/cartridges/cartridgeSelectors';
import {describePrinter} from '../../features/printers/describePrinter';
import {selectPrinter} from '../../features/printers/printerSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useContentStyle} from '../../hooks/useContentStyle';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import type {Printer} from '../../services/api/types';
import {spacing} from '../../theme/tokens';
import {AutoReadCard} from '../autoRead/AutoReadCard';
import {UpdateLevelSheet} from '../cartridge/UpdateLevelSheet';
import {CartridgeCard} from './components/CartridgeCard';
import {MissingRecordScreen} from './MissingRecordScreen';
import {usePrinterActions} from './usePrinterActions';

export function PrinterDetailScreen({route}: StaticScreenProps<{printerId: string}>): ReactElement {
  const {t} = useTranslation('printer');
  const printer = useAppSelector(state => selectPrinter(state, route.params.printerId));
  if (!printer) {
    return <MissingRecordScreen title={t('title')} kind="printer" />;
  }
  return <PrinterDetail key={printer.id} printer={printer} />;
}

function PrinterDetail({printer}: {printer: Printer}): ReactElement {
  const {t} = useTranslation('printer');
  const navigation = useAppNavigation();
  const now = useNow();
  const showMenu = useActionMenu();
  const contentStyle = useContentStyle();
  const {edit, duplicate, remove} = usePrinterActions(printer, navigation.goBack);
  const cartridges = useAppSelector(state => selectPrinterCartridges(state, printer.id));
  const [sheetCartridgeId, setSheetCartridgeId] = useState<string | null>(null);
  const sheetCartridge = cartridges.find(({id}) => id === sheetCartridgeId);

  const addAction = {
    label: t('addCartridge'),
    icon: 'plus',
    onPress: () => navigation.navigate('CartridgeForm', {printerId: printer.id}),
  } as const;

  return (
    <Screen
      title={printer.name}
      subtitle={describePrinter(printer)}
      actions={[
        {icon: edit.icon, label: t('edit'), onPress: edit.onPress},
        {
          icon: 'dots-vertical',
          label: t('menu'),
          onPress: () => showMenu({title: printer.name, actions: [edit, duplicate, remove]}),
        },
      ]}>
      <FlatList
        data={cartridges}
        renderItem={({item}) => (
          <CartridgeCard
            cartridge={item}
            isAutoRead={printer.auto_read}
            now={now}
            onUpdateLevel={() => setSheetCartridgeId(item.id)}
          />
        )}
        contentContainerStyle={contentStyle}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <AutoReadCard printerId={printer.id} />
            {cartridges.length > 0 && <SectionLabel label={t('cartridges')} action={addAction} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="cartridge"
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        }
      />
      {sheetCartridge && (
        <UpdateLevelSheet cartridge={sheetCartridge} onClose={() => setSheetCartridgeId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({listHeader: {gap: spacing.md}});
