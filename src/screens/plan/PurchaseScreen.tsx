import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {LegalLinks} from '../../components/LegalLinks';
import {Text} from '../../components/Text';
import {selectPlanStatus} from '../../features/plan/planSelectors';
import {purchasePlan, restorePurchases, type PlanResult} from '../../features/plan/planThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {AppThunk} from '../../store';
import {PlanPicker} from './components/PlanPicker';
import {ProBenefits} from './components/ProBenefits';
import {useBillingPlans} from './useBillingPlans';
import {usePlanSummary} from './usePlanSummary';
import {usePriceFormatter} from './usePriceFormatter';

type BillingAction = 'purchase' | 'restore';

/** The Paywall as the owner of a workspace without Pro sees it. */
export function PurchaseScreen({headline}: {headline: string}): ReactElement {
  const {t} = useTranslation(['plan', 'common']);
  const dispatch = useAppDispatch();
  const formatPrice = usePriceFormatter();
  const isLapsed = useAppSelector(selectPlanStatus) === 'lapsed';
  const summary = usePlanSummary();
  const [plansState, reloadPlans] = useBillingPlans();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isPending, setIsPending] = useState(false);

  const plans = plansState.status === 'loaded' ? plansState.plans : [];
  const plan = plans.find(({id}) => id === selectedId) ?? plans.at(0);
  const price = plan ? formatPrice(plan).recurring : '';

  async function runAction(
    action: BillingAction,
    thunk: AppThunk<Promise<PlanResult>>,
  ): Promise<void> {
    setRunningAction(action);
    setFailureMessage(null);
    const result = await dispatch(thunk);
    setRunningAction(null);
    if (result.outcome === 'failed') {
      setFailureMessage(result.message);
    } else if (result.outcome === 'pending') {
      setIsPending(true);
    }
  }

  function restorePlan(): Promise<void> {
    return runAction('restore', restorePurchases());
  }

  const footer = plan && (
    <>
      {failureMessage && <Banner tone="out" message={failureMessage} />}
      {isPending ? (
        <Banner
          icon="cloud-sync-outline"
          title={t('result.pendingTitle')}
          message={t('result.pending')}
          actions={[
            {label: t('common:retry'), isLoading: runningAction !== null, onPress: restorePlan},
          ]}
        />
      ) : (
        <Button
          label={t('paywall.subscribe', {price})}
          isLoading={runningAction === 'purchase'}
          isDisabled={runningAction !== null}
          onPress={() => runAction('purchase', purchasePlan(plan.id))}
        />
      )}
    </>
  );

  return (
    <FormScreen title={t('pro')} subtitle={t('paywall.subtitle')} footer={footer}>
      {isLapsed && <Banner tone="low" title={summary} message={t('paywall.lapsed')} />}
      <ProBenefits headline={headline} />
      <PlanPicker
        state={plansState}
        selectedId={plan?.id}
        onSelect={setSelectedId}
        onRetry={reloadPlans}
      />
      {plan && (
        <Text variant="secondary" isCentered>
          {t('paywall.renewal', {price})}
        </Text>
      )}
      {!plan && failureMessage && <Banner tone="out" message={failureMessage} />}
      <LegalLinks>
        <Button
          variant="text"
          size="compact"
          label={t('restore')}
          isLoading={runningAction === 'restore'}
          isDisabled={runningAction !== null}
          onPress={restorePlan}
        />
      </LegalLinks>
    </FormScreen>
  );
}
