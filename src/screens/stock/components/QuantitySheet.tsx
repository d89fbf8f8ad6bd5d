import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {Text} from '../../../components/Text';
import {MAX_QUANTITY} from '../../../features/stock/parts';
import {useAction} from '../../../hooks/useAction';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';

const LARGE_STEP = 10;

interface QuantitySheetProps {
  title: string;
  subtitle: string;
  initialValue: number;
  minimum: number;
  getHint(value: number): string;
  getConfirmLabel(value: number): string;
  /** The sheet closes when this resolves, and stays open with its value when this rejects. */
  onConfirm(value: number): Promise<void>;
  onClose(): void;
}

export function QuantitySheet({
  title,
  subtitle,
  initialValue,
  minimum,
  getHint,
  getConfirmLabel,
  onConfirm,
  onClose,
}: QuantitySheetProps): ReactElement {
  const {t} = useTranslation('stock');
  const styles = useStyles();
  const {runAction, isRunning} = useAction();
  const clampValue = (value: number): number => Math.min(Math.max(value, minimum), MAX_QUANTITY);
  const [value, setValue] = useState(clampValue(initialValue));

  async function confirmValue(): Promise<void> {
    await onConfirm(value);
    onClose();
  }

  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <View style={styles.panel}>
        <View style={styles.controls}>
          <Button
            variant="text"
            size="compact"
            label={`−${LARGE_STEP}`}
            accessibilityLabel={t('quantity.decreaseBy', {count: LARGE_STEP})}
            isDisabled={value <= minimum}
            onPress={() => setValue(clampValue(value - LARGE_STEP))}
            style={styles.largeStep}
          />
          <QuantityStepper
            label={t('quantity.label')}
            value={value}
            minimum={minimum}
            maximum={MAX_QUANTITY}
            onChange={setValue}
          />
          <Button
            variant="text"
            size="compact"
            label={`+${LARGE_STEP}`}
            accessibilityLabel={t('quantity.increaseBy', {count: LARGE_STEP})}
            isDisabled={value >= MAX_QUANTITY}
            onPress={() => setValue(clampValue(value + LARGE_STEP))}
            style={styles.largeStep}
          />
        </View>
        <Text variant="secondary" isCentered>
          {getHint(value)}
        </Text>
      </View>
      <Button
        label={getConfirmLabel(value)}
        isLoading={isRunning}
        onPress={() => runAction(confirmValue)}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  largeStep: {minWidth: 48},
}));
