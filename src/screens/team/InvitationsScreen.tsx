import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {InvitationCard} from './components/InvitationCard';

export function InvitationsScreen(): ReactElement {
  const {t} = useTranslation(['team', 'common']);
  const navigation = useAppNavigation();
  const invitations = useAppSelector(state => state.invitations);
  return (
    <ScrollScreen title={t('invitations.title')}>
      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {invitations.length === 0 && (
        <EmptyState
          illustration="team"
          title={t('invitations.emptyTitle')}
          message={t('invitations.emptyMessage')}
          action={{label: t('common:done'), onPress: navigation.goBack}}
        />
      )}
    </ScrollScreen>
  );
}
