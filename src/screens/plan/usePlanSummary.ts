import {useTranslation} from 'react-i18next';
import {selectPlanStatus, selectProExpiry} from '../../features/plan/planSelectors';
import {selectIsOwner} from '../../features/workspace/workspaceSelectors';
import {useAppSelector} from '../../hooks/useStore';
import {formatDate} from '../../utils/dates';

/** One line on the state of the plan, such as "Active until Jan 10, 2028". */
export function usePlanSummary(): string {
  const {t} = useTranslation('plan');
  const status = useAppSelector(selectPlanStatus);
  const expiresAt = useAppSelector(selectProExpiry);
  const isOwner = useAppSelector(selectIsOwner);
  if (status === 'free') {
    return t(isOwner ? 'settings.freeOwner' : 'settings.freeMember');
  }
  if (expiresAt === null) {
    return t('status.active');
  }
  const date = formatDate(expiresAt);
  return t(status === 'active' ? 'status.activeUntil' : 'status.lapsed', {date});
}
