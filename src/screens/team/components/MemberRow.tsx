import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useActionMenu} from '../../../components/ActionMenu';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/ConfirmDialog';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {inviteMember, removeMember} from '../../../features/team/memberThunks';
import {selectIsOwner, selectUserId} from '../../../features/workspace/workspaceSelectors';
import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../../hooks/useStore';
import type {Member} from '../../../services/api/types';
import {spacing} from '../../../theme/tokens';
import {MemberAvatar} from './MemberAvatar';

export function MemberRow({member}: {member: Member}): ReactElement {
  const {t} = useTranslation('team');
  const showMenu = useActionMenu();
  const askConfirmation = useConfirm();
  const dispatchWithToast = useDispatchWithToast();
  const isSelf = useAppSelector(selectUserId) === member.user_id;
  const canManage = useAppSelector(selectIsOwner) && !isSelf;
  const {id, email} = member;
  const isInvited = member.status === 'invited';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('remove.title', {email}),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatchWithToast(removeMember(id), t('remove.done', {email}));
    }
  }

  function openMenu(): void {
    showMenu({
      title: email,
      actions: isInvited
        ? [
            {
              icon: 'email-sync-outline',
              label: t('resend'),
              onPress: () => dispatchWithToast(inviteMember(email), t('invite.sent', {email})),
            },
            {
              icon: 'email-remove-outline',
              label: t('withdraw'),
              isDestructive: true,
              onPress: () => dispatchWithToast(removeMember(id), t('withdrawn')),
            },
          ]
        : [
            {
              icon: 'account-remove-outline',
              label: t('remove.action'),
              isDestructive: true,
              onPress: confirmRemoval,
            },
          ],
    });
  }

  function getSubtitle(): string {
    if (isInvited) {
      return t('awaitingSignIn');
    }
    const role = t(`roles.${member.role}`);
    return isSelf ? t('you', {role}) : role;
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<MemberAvatar email={email} tone={isInvited ? 'neutral' : 'accent'} />}
        title={email}
        subtitle={getSubtitle()}
        trailing={
          canManage && (
            <IconButton icon="dots-horizontal" label={t('options', {email})} onPress={openMenu} />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0, paddingRight: spacing.sm},
});
