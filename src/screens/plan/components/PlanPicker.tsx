import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {Icon} from '../../../components/Icon';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {getSavingPct} from '../../../features/plan/planPrices';
import type {BillingPlan} from '../../../platform/billingTypes';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {joinTexts} from '../../../utils/joinTexts';
import type {PlansState} from '../useBillingPlans';
import {usePriceFormatter} from '../usePriceFormatter';

interface PlanPickerProps {
  state: PlansState;
  selectedId: string | undefined;
  onSelect(planId: string): void;
  onRetry(): void;
}

export function PlanPicker({state, selectedId, onSelect, onRetry}: PlanPickerProps): ReactElement {
  const {t} = useTranslation(['plan', 'common', 'platform']);
  const styles = useStyles();
  if (state.status === 'loading') {
    return <Skeleton rowCount={2} />;
  }
  if (state.status === 'failed') {
    return (
      <Banner
        tone="out"
        title={t('paywall.plansFailed')}
        message={state.message}
        actions={[{label: t('common:retry'), onPress: onRetry}]}
      />
    );
  }
  if (state.plans.length === 0) {
    return <Banner icon="store-off-outline" message={t('platform:purchasesUnavailable')} />;
  }
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.group}>
      {state.plans.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPct={getSavingPct(plan, state.plans)}
          isSelected={plan.id === selectedId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

interface PlanOptionProps {
  plan: BillingPlan;
  savingPct: number;
  isSelected: boolean;
  onPress(): void;
}

function PlanOption({plan, savingPct, isSelected, onPress}: PlanOptionProps): ReactElement {
  const {t} = useTranslation('plan');
  const styles = useStyles();
  const {amount, recurring, monthlyAmount} = usePriceFormatter()(plan);
  const name = t(`paywall.${plan.period}`);
  const saving = savingPct > 0 && t('paywall.saving', {percent: savingPct});
  return (
    <Touchable
      role="radio"
      aria-label={joinTexts([name, recurring, saving], ', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="rowTitle">{name}</Text>
          {saving && <Badge tone="ok" label={saving} />}
        </View>
        <Text variant="secondary">
          {plan.period === 'yearly'
            ? t('paywall.price.monthly', {price: monthlyAmount})
            : t('paywall.billedMonthly')}
        </Text>
      </View>
      <Text variant="heading" style={styles.amount}>
        {amount}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {gap: spacing.sm},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent},
  texts: {flex: 1},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
  amount: {maxWidth: '45%'},
}));
