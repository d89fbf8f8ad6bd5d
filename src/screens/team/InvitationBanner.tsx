import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {loadInvitations} from '../../features/team/invitationThunks';
import {selectIsOffline} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';

/** Looks for invitations on mount, on reconnection and on each return to the foreground. */
export function InvitationBanner(): ReactElement | null {
  const {t} = useTranslation('team', {keyPrefix: 'invitations'});
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {lifecycle} = usePlatform();
  const invitations = useAppSelector(state => state.invitations);
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    if (isOffline) {
      return;
    }
    dispatch(loadInvitations());
    return lifecycle.subscribe(isInForeground => isInForeground && dispatch(loadInvitations()));
  }, [dispatch, isOffline, lifecycle]);

  if (invitations.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="email-outline"
      message={t('banner', {count: invitations.length, email: invitations[0].owner_email})}
      actions={[{label: t('open'), onPress: () => navigation.navigate('Invitations')}]}
    />
  );
}
