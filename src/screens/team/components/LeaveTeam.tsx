import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/ConfirmDialog';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {leaveWorkspace} from '../../../features/team/memberThunks';
import {useAction} from '../../../hooks/useAction';

export function LeaveTeam({memberId}: {memberId: string}): ReactElement {
  const {t} = useTranslation('team');
  const askConfirmation = useConfirm();
  const {runAction, isRunning: isLeaving} = useAction();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(leaveWorkspace(memberId));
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
