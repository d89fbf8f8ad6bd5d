import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/ConfirmDialog';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {leaveWorkspace} from '../../../features/team/memberThunks';
import {useDispatchWithToast} from '../../../hooks/useDispatchWithToast';

export function LeaveTeam({memberId}: {memberId: string}): ReactElement {
  const {t} = useTranslation('team');
  const askConfirmation = useConfirm();
  const dispatchWithToast = useDispatchWithToast();
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsLeaving(true);
      await dispatchWithToast(leaveWorkspace(memberId));
      setIsLeaving(false);
    }
  }

  return (
    <ListGroup footer={t('memberHint')}>
      <ListRow
        icon="exit-run"
        title={t('leave.action')}
        isDestructive
        hasChevron={false}
        isLoading={isLeaving}
        onPress={confirmLeaving}
      />
    </ListGroup>
  );
}
