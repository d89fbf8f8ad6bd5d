import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {ColorDot} from '../../../components/ColorDot';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {describePrinter} from '../../../features/printers/describePrinter';
import type {ParsedCartridge} from '../../../features/transfer/parseCartridge';
import {inferSupply, type PlannedPrinter} from '../../../features/transfer/planImport';
import {useMoneyFormatter} from '../../../hooks/useMoneyFormatter';
import {spacing} from '../../../theme/tokens';
import {joinTexts} from '../../../utils/joinTexts';
import {toCents} from '../../../utils/money';

const MAX_VISIBLE_CARTRIDGE_COUNT = 12;

interface PlannedPrinterRowProps {
  printer: PlannedPrinter;
  isSkipped?: boolean;
}

export function PlannedPrinterRow({printer, isSkipped}: PlannedPrinterRowProps): ReactElement {
  const {t} = useTranslation('transfer');
  const {fields, cartridges, existingId} = printer;
  const isNew = existingId === null;
  const hiddenCount = cartridges.length - MAX_VISIBLE_CARTRIDGE_COUNT;

  if (isSkipped) {
    const names = cartridges.slice(0, MAX_VISIBLE_CARTRIDGE_COUNT).map(item => item.fields.name);
    return (
      <ListRow
        icon="printer-check"
        tone="neutral"
        title={fields.name}
        subtitle={joinTexts([fields.location, names.join(', ')])}
      />
    );
  }
  return (
    <View style={styles.printer}>
      <ListRow
        icon={isNew ? 'printer' : 'playlist-plus'}
        title={fields.name}
        subtitle={
          isNew
            ? joinTexts([describePrinter(fields), fields.ip_address])
            : joinTexts([fields.location, t('review.existingPrinter')])
        }
        trailing={
          isNew && fields.auto_read && <Badge tone="ok" icon="wifi" label={t('review.autoRead')} />
        }
      />
      <View style={styles.cartridges}>
        {cartridges.slice(0, MAX_VISIBLE_CARTRIDGE_COUNT).map(cartridge => (
          <CartridgeLine key={cartridge.row} cartridge={cartridge} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="secondary">{t('review.moreCartridges', {count: hiddenCount})}</Text>
        )}
      </View>
    </View>
  );
}

function CartridgeLine({cartridge}: {cartridge: ParsedCartridge}): ReactElement {
  const {t} = useTranslation(['transfer', 'common']);
  const formatMoney = useMoneyFormatter();
  const {name, part_number, unit_cost, level_pct} = cartridge.fields;
  const {color, supply_type} = inferSupply(cartridge);
  return (
    <View accessible style={styles.line}>
      <ColorDot color={color} supplyType={supply_type} size={12} />
      <Text variant="secondary" style={styles.details}>
        <Text variant="secondaryStrong" color="text">
          {name}
        </Text>{' '}
        {joinTexts([part_number, unit_cost && formatMoney(toCents(unit_cost))])}
      </Text>
      <Text variant="secondaryStrong" color="text">
        {t('common:percent', {value: level_pct})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  printer: {paddingBottom: spacing.md},
  cartridges: {gap: spacing.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  details: {flex: 1},
});
