import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ButtonRow} from '../../../components/ButtonRow';
import {Checkbox} from '../../../components/Checkbox';
import {StatusChip} from '../../../components/StatusChip';
import {Text} from '../../../components/Text';
import {updateCartridge} from '../../../features/cartridges/cartridgeThunks';
import type {ReorderItem} from '../../../features/reorder/reorderSelectors';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getStatus} from '../../../sync/cartridgeRules';
import {spacing} from '../../../theme/tokens';
import {joinTexts} from '../../../utils/joinTexts';
import {toCents, type MoneyFormatter} from '../../../utils/money';
import {CopyPartButton} from '../../stock/components/CopyPartButton';
import type {PartSheetRequest} from '../../stock/components/PartSheet';
import {SupplyLine} from '../../stock/components/SupplyLine';
import {PartNotes} from './PartNotes';

interface ReorderRowProps extends ReorderItem {
  formatMoney: MoneyFormatter;
  onOpenSheet(request: PartSheetRequest): void;
}

export function ReorderRow({
  printer,
  cartridge,
  part,
  formatMoney,
  onOpenSheet,
}: ReorderRowProps): ReactElement {
  const {t} = useTranslation(['reorder', 'stock']);
  const navigation = useAppNavigation();
  const {runAction} = useAction();
  const {id: cartridgeId, name, part_number: partNumber, unit_cost} = cartridge;
  const names = {cartridge: name, printer: printer.name};
  const details = [
    t('row.level', {name, level: cartridge.level_pct}),
    unit_cost && formatMoney(toCents(unit_cost)),
  ];
  const isOnOrder = cartridge.ordered || part.orders.some(({kind}) => kind === 'line');

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Checkbox
          label={t('row.orderedLabel', names)}
          caption={t('row.ordered')}
          isChecked={cartridge.ordered}
          onChange={ordered => runAction(updateCartridge(cartridgeId, {ordered}))}
        />
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text variant="partNumber" style={styles.partNumber}>
              {partNumber}
            </Text>
            <StatusChip status={getStatus(cartridge)} />
          </View>
          <SupplyLine cartridge={cartridge} text={joinTexts(details)} />
        </View>
        <CopyPartButton partNumber={partNumber} />
      </View>
      <PartNotes cartridge={cartridge} part={part} />
      <ButtonRow
        buttons={[
          {
            icon: 'swap-horizontal',
            label: t('row.logReplacement'),
            accessibilityLabel: t('row.logReplacementLabel', names),
            onPress: () => navigation.navigate('ReplacementForm', {cartridgeId}),
          },
          isOnOrder && {
            icon: 'package-down',
            label: t('stock:receive.action'),
            accessibilityLabel: t('row.receivedLabel', names),
            onPress: () => onOpenSheet({kind: 'receive', partNumber}),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: 14},
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, marginBottom: 2},
  texts: {flex: 1, gap: 2},
  title: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  partNumber: {flexShrink: 1},
});
