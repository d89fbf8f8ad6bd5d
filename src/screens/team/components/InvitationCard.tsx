import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/ConfirmDialog';
import {ListRow} from '../../../components/ListRow';
import {acceptInvitation, declineInvitation} from '../../../features/team/invitationThunks';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';
import type {Invitation} from '../../../services/api/types';
import {spacing} from '../../../theme/tokens';
import {MemberAvatar} from './MemberAvatar';

export function InvitationCard({invitation}: {invitation: Invitation}): ReactElement {
  const {t} = useTranslation('team', {keyPrefix: 'invitations'});
  const navigation = useAppNavigation();
  const askConfirmation = useConfirm();
  const dispatchWithToast = useDispatchWithToast();
  const {runAction, isRunning: isAccepting} = useAction();
  const {id, owner_email: email, requirement} = invitation;
  const deletesWorkspace = requirement === 'delete_workspace';
  const exportAction = {
    label: t('exportFirst'),
    onPress: () => navigation.navigate('ImportExport'),
  };

  async function handleAccept(): Promise<void> {
    const isConfirmed =
      requirement === 'none' ||
      (await askConfirmation({
        title: t(`confirmTitle.${requirement}`),
        message: t(`confirmMessage.${requirement}`),
        confirmLabel: t(`accept.${requirement}`),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await runAction(acceptInvitation(invitation));
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow leading={<MemberAvatar email={email} />} title={email} subtitle={t('from')} />
      <Banner
        tone={requirement === 'none' ? 'accent' : 'low'}
        message={t(`requirement.${requirement}`)}
        actions={deletesWorkspace ? [exportAction] : []}
      />
      <Button
        variant={deletesWorkspace ? 'destructive' : 'primary'}
        label={t(`accept.${requirement}`)}
        isLoading={isAccepting}
        onPress={handleAccept}
      />
      <Button
        variant="text"
        size="compact"
        label={t('decline')}
        isDisabled={isAccepting}
        onPress={() => dispatchWithToast(declineInvitation(id), t('declined'))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs, gap: spacing.sm},
});
