import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/Toast';
import {requestPermission} from '../../features/alerts/alertThunks';
import {selectPlanStatus} from '../../features/plan/planSelectors';
import {restorePurchases} from '../../features/plan/planThunks';
import {selectIsOwner} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {usePlanSummary} from './usePlanSummary';

export function PlanSettings(): ReactElement {
  const {t} = useTranslation('plan');
  const navigation = useAppNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const status = useAppSelector(selectPlanStatus);
  const summary = usePlanSummary();
  return (
    <ListGroup label={t('settings.label')}>
      <ListRow
        icon="crown-outline"
        tone={status === 'lapsed' ? 'low' : 'accent'}
        title={t(status === 'active' ? 'pro' : 'settings.free')}
        subtitle={summary}
        onPress={() => navigation.navigate('Paywall')}
      />
      {isOwner && <RestoreRow />}
    </ListGroup>
  );
}

function RestoreRow(): ReactElement {
  const {t} = useTranslation('plan');
  const dispatch = useAppDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePlan(): Promise<void> {
    setIsRestoring(true);
    const result = await dispatch(restorePurchases());
    setIsRestoring(false);
    if (result.outcome === 'failed') {
      showToast({message: result.message, tone: 'out'});
    } else if (result.outcome === 'pending') {
      showToast({message: t('result.pending'), tone: 'low'});
    } else {
      showToast({message: t('result.active')});
      await dispatchWithToast(requestPermission());
    }
  }

  return (
    <ListRow
      icon="restore"
      title={t('restore')}
      hasChevron={false}
      isLoading={isRestoring}
      onPress={restorePlan}
    />
  );
}
