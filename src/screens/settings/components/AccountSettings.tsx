import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/ConfirmDialog';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {signOut} from '../../../features/session/sessionThunks';
import {
  selectHasWorkspace,
  selectIsOwner,
  selectPendingCount,
} from '../../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

export function AccountSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirm();
  const pendingCount = useAppSelector(selectPendingCount);
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  const isOwner = useAppSelector(selectIsOwner);

  async function handleSignOut(): Promise<void> {
    const isConfirmed =
      pendingCount === 0 ||
      (await askConfirmation({
        title: t('signOut.title', {count: pendingCount}),
        message: t('signOut.message'),
        confirmLabel: t('signOut.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await dispatch(signOut());
    }
  }

  return (
    <ListGroup label={t('groups.account')}>
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        hasChevron={false}
        onPress={handleSignOut}
      />
      {hasWorkspace && (
        <ListRow
          icon="trash-can-outline"
          title={t(isOwner ? 'deletion.workspace.title' : 'deletion.account.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteData')}
        />
      )}
    </ListGroup>
  );
}
