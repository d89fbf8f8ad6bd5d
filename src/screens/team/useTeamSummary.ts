import {useTranslation} from 'react-i18next';
import {selectTeam} from '../../features/team/memberSelectors';
import {useAppSelector} from '../../hooks/useStore';

/** "3 members · 1 invited" */
export function useTeamSummary(): string {
  const {t} = useTranslation('team');
  const {active, invited} = useAppSelector(selectTeam);
  const members = t('memberCount', {count: active.length});
  return invited.length > 0
    ? `${members} · ${t('invitedCount', {count: invited.length})}`
    : members;
}
