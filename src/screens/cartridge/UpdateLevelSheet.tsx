import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {LevelSlider} from '../../components/LevelSlider';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {saveLevel} from '../../features/cartridges/cartridgeThunks';
import {useAction} from '../../hooks/useAction';
import type {Cartridge} from '../../services/api/types';
import {FULL_LEVEL_PCT, getStatus} from '../../sync/cartridgeRules';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {COMPACT_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing} from '../../theme/tokens';
import {useCartridgeSubtitle} from './useCartridgeSubtitle';

const QUICK_LEVELS_PCT = [100, 75, 50, 25, 10, 0];

interface UpdateLevelSheetProps {
  cartridge: Cartridge;
  onClose(): void;
  onSaved?(): void;
}

export function UpdateLevelSheet({
  cartridge,
  onClose,
  onSaved,
}: UpdateLevelSheetProps): ReactElement {
  const {t} = useTranslation('cartridge');
  const subtitle = useCartridgeSubtitle(cartridge);
  return (
    <BottomSheet title={t('actions.updateLevel')} subtitle={subtitle} onClose={onClose}>
      <LevelEditor cartridge={cartridge} onClose={onClose} onSaved={onSaved} />
    </BottomSheet>
  );
}

function LevelEditor({cartridge, onClose, onSaved}: UpdateLevelSheetProps): ReactElement {
  const {t} = useTranslation(['cartridge', 'common']);
  const styles = useStyles();
  const [levelPct, setLevelPct] = useState(cartridge.level_pct);
  const {runAction, isRunning: isSaving} = useAction();
  const label = t('level.slider');

  async function submitLevel(value: number): Promise<void> {
    setLevelPct(value);
    const isSaved = await runAction(
      saveLevel(cartridge.id, value),
      t('level.saved', {name: cartridge.name, value}),
    );
    if (isSaved) {
      onClose();
      onSaved?.();
    }
  }

  return (
    <>
      <View style={styles.readout}>
        <IconButton
          variant="tinted"
          icon="minus"
          label={t('common:decrease', {label})}
          isDisabled={levelPct === 0}
          onPress={() => setLevelPct(levelPct - 1)}
        />
        <Text
          variant="display"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.figure}>
          {t('common:percent', {value: levelPct})}
        </Text>
        <IconButton
          variant="tinted"
          icon="plus"
          label={t('common:increase', {label})}
          isDisabled={levelPct === FULL_LEVEL_PCT}
          onPress={() => setLevelPct(levelPct + 1)}
        />
      </View>
      <View>
        <View style={styles.status}>
          <StatusChip status={getStatus({...cartridge, level_pct: levelPct})} />
          <Text variant="secondary">{t('reorderAt', {value: cartridge.threshold_pct})}</Text>
        </View>
        <LevelSlider
          label={label}
          levelPct={levelPct}
          thresholdPct={cartridge.threshold_pct}
          color={cartridge.color}
          supplyType={cartridge.supply_type}
          onChange={setLevelPct}
        />
      </View>
      <Text variant="label">{t('level.quickLabel')}</Text>
      <View style={styles.quickButtons}>
        {QUICK_LEVELS_PCT.map(value => (
          <Touchable
            key={value}
            aria-label={t('level.quickButton', {value})}
            isDisabled={isSaving}
            onPress={() => submitLevel(value)}
            style={styles.quickButton}>
            <Text variant="rowTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        label={t('level.save', {value: levelPct})}
        isLoading={isSaving}
        onPress={() => submitLevel(levelPct)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  figure: {width: 184},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  quickButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
  quickButton: {
    width: '15%',
    minWidth: MIN_TARGET_SIZE,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.elevated,
  },
}));
