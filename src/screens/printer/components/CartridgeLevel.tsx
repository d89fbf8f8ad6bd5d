import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ColorDot} from '../../../components/ColorDot';
import {LevelBar} from '../../../components/LevelBar';
import {Note} from '../../../components/Note';
import {StatusChip} from '../../../components/StatusChip';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatDaysLeft, getDaysLeft, isLevelStale} from '../../../features/forecast/forecast';
import {selectSpareCount} from '../../../features/stock/stockSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Cartridge} from '../../../services/api/types';
import {getStatus} from '../../../sync/cartridgeRules';
import {COMPACT_FONT_SCALE, MIN_TARGET_SIZE, spacing} from '../../../theme/tokens';
import {formatAge} from '../../../utils/dates';
import {joinTexts} from '../../../utils/joinTexts';

/** Scaled with the font, so that large text moves the status and level to a second line. */
const MIN_NAME_WIDTH = 80;
/** A longer name or part number takes the whole first line. */
const MAX_INLINE_NAME_LENGTH = 20;

interface CartridgeLevelProps {
  cartridge: Cartridge;
  isAutoRead: boolean;
  now: number;
  onPress(): void;
}

/** A cartridge's name, level and outlook as one button. */
export function CartridgeLevel({
  cartridge,
  isAutoRead,
  now,
  onPress,
}: CartridgeLevelProps): ReactElement {
  const {t} = useTranslation(['cartridge', 'common']);
  const spareCount = useAppSelector(state => selectSpareCount(state, cartridge.part_number));
  const {fontScale} = useWindowDimensions();
  const status = getStatus(cartridge);
  const supply = {color: cartridge.color, supplyType: cartridge.supply_type};
  const isNameLong =
    Math.max(cartridge.name.length, cartridge.part_number.length) > MAX_INLINE_NAME_LENGTH;
  const minWidth = isNameLong ? '85%' : MIN_NAME_WIDTH * fontScale;
  const daysLeft = getDaysLeft(cartridge, now);

  const levelText = t('common:percent', {value: cartridge.level_pct});
  const outlookText = joinTexts([
    status === 'out' ? t('card.empty') : daysLeft !== null && formatDaysLeft(daysLeft),
    spareCount !== null && t('card.spares', {count: spareCount}),
    cartridge.ordered && t('card.ordered'),
  ]);
  const detailText = joinTexts([
    t('reorderAt', {value: cartridge.threshold_pct}),
    t('updated', {
      source: t(`source.${cartridge.level_source}`),
      age: formatAge(cartridge.level_updated_at, now),
    }),
  ]);
  const staleText = isLevelStale(cartridge, now) && t('card.stale');
  const unreportedText = isAutoRead && cartridge.level_unreported && t('card.unreported');
  const spokenTexts = [
    cartridge.name,
    cartridge.part_number,
    levelText,
    t(`common:status.${status}`),
    outlookText,
    detailText,
    staleText,
    unreportedText,
  ];

  return (
    <Touchable
      aria-label={joinTexts(spokenTexts, ', ')}
      accessibilityHint={t('actions.updateLevel')}
      onPress={() => onPress()}
      style={styles.content}>
      <View style={styles.heading}>
        <ColorDot {...supply} />
        <View style={[styles.names, {minWidth}]}>
          <Text variant="rowTitle" style={styles.name}>
            {cartridge.name}
          </Text>
          <Text variant="secondary" style={styles.name}>
            {cartridge.part_number}
          </Text>
        </View>
        <StatusChip status={status} />
        <Text variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.level}>
          {levelText}
        </Text>
      </View>
      <LevelBar levelPct={cartridge.level_pct} thresholdPct={cartridge.threshold_pct} {...supply} />
      <View style={styles.details}>
        {outlookText ? <Text variant="secondaryStrong">{outlookText}</Text> : null}
        <Text variant="secondary">{detailText}</Text>
        {staleText && <Note icon="clock-alert-outline" color="low" text={staleText} />}
        {unreportedText && <Note icon="eye-off-outline" text={unreportedText} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  heading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: {maxWidth: '100%'},
  level: {minWidth: 52, marginLeft: 'auto', textAlign: 'right'},
  // The card's menu button lies over the right padding.
  details: {minHeight: 28, justifyContent: 'center', paddingRight: MIN_TARGET_SIZE - spacing.sm},
});
