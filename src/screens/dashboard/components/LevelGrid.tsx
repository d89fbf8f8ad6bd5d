import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LevelBar} from '../../../components/LevelBar';
import {Text} from '../../../components/Text';
import type {Cartridge} from '../../../services/api/types';
import {getStatus} from '../../../sync/cartridgeRules';
import {COMPACT_FONT_SCALE, spacing} from '../../../theme/tokens';

const MAX_COLUMN_COUNT = 4;
const MAX_SHOWN_COUNT = 8;

/** A small bar per cartridge. Of more than `MAX_SHOWN_COUNT`, the lowest are shown. */
export function LevelGrid({cartridges}: {cartridges: Cartridge[]}): ReactElement {
  const shownCartridges =
    cartridges.length > MAX_SHOWN_COUNT
      ? [...cartridges]
          .sort((left, right) => left.level_pct - right.level_pct)
          .slice(0, MAX_SHOWN_COUNT)
      : cartridges;
  const rowCount = Math.ceil(shownCartridges.length / MAX_COLUMN_COUNT);
  const width = `${100 / Math.ceil(shownCartridges.length / rowCount)}%` as const;
  return (
    <View style={styles.grid}>
      {shownCartridges.map(cartridge => (
        <View key={cartridge.id} style={[styles.cell, {width}]}>
          <LevelBar
            levelPct={cartridge.level_pct}
            color={cartridge.color}
            supplyType={cartridge.supply_type}
          />
          <LevelCaption cartridge={cartridge} />
        </View>
      ))}
    </View>
  );
}

function LevelCaption({cartridge}: {cartridge: Cartridge}): ReactElement {
  const {t} = useTranslation(['dashboard', 'common']);
  const {color, supply_type: supplyType} = cartridge;
  const status = getStatus(cartridge);

  function getShortName(): string {
    if (supplyType === 'drum' || supplyType === 'waste') {
      return t(`common:supplyType.${supplyType}`);
    }
    return color ? t(`colorCode.${color}`) : cartridge.name;
  }

  return (
    <View style={styles.caption}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}>
        {getShortName()}
      </Text>
      <Text
        variant="caption"
        color={status === 'ok' ? 'text' : status}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('common:percent', {value: cartridge.level_pct})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs},
  cell: {gap: spacing.xs, paddingHorizontal: spacing.xs},
  caption: {flexDirection: 'row', gap: spacing.xs},
  name: {flexShrink: 1, fontWeight: '500'},
});
