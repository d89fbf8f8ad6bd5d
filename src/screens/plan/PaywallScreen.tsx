import {useIsFocused, type StaticScreenProps} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {LegalLinks} from '../../components/LegalLinks';
import {ScrollScreen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {requestPermission} from '../../features/alerts/alertThunks';
import {selectOwnerEmail} from '../../features/plan/planSelectors';
import {selectIsOwner, selectIsPro} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../hooks/useStore';
import type {PlanParams} from '../../navigation/screens/planScreens';
import {ProBenefits} from './components/ProBenefits';
import {PurchaseScreen} from './PurchaseScreen';
import {usePlanSummary} from './usePlanSummary';

export function PaywallScreen({route}: StaticScreenProps<PlanParams['Paywall']>): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const dispatchWithToast = useDispatchWithToast();
  const isPro = useAppSelector(selectIsPro);
  const isOwner = useAppSelector(selectIsOwner);
  const ownerEmail = useAppSelector(selectOwnerEmail);
  const summary = usePlanSummary();
  const [wasProOnOpen] = useState(isPro);
  const next = route.params?.next;

  const continueAfterUpgrade = useEffectEvent(() => {
    showToast({message: t('paywall.welcome')});
    dispatchWithToast(requestPermission());
    if (next) {
      navigation.replace(next.name, next.params ?? {});
    } else {
      navigation.goBack();
    }
  });

  // A purchase, a restore, a late delivery and the owner's purchase elsewhere all end here.
  const isUpgraded = isPro && !wasProOnOpen;
  useEffect(() => {
    if (isUpgraded && isFocused) {
      continueAfterUpgrade();
    }
  }, [isUpgraded, isFocused]);

  const isActive = isPro && wasProOnOpen;
  const headline = t(next ? 'paywall.printerLimitHeadline' : 'paywall.headline');
  if (isOwner && !isActive) {
    return <PurchaseScreen headline={headline} />;
  }
  return (
    <ScrollScreen title={t('pro')} subtitle={t('paywall.subtitle')}>
      {isActive ? (
        <Banner tone="ok" title={summary} message={t('paywall.manage')} />
      ) : (
        <Banner
          icon="account-key-outline"
          title={t('paywall.askOwner')}
          message={t('paywall.askOwnerMessage', {email: ownerEmail})}
        />
      )}
      <ProBenefits headline={isActive ? t('paywall.active') : headline} />
      <LegalLinks />
    </ScrollScreen>
  );
}
