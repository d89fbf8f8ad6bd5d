import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {syncNow} from '../../features/session/sessionThunks';
import {selectHasWorkspace, selectIsOffline} from '../../features/workspace/workspaceSelectors';
import {useAction} from '../../hooks/useAction';
import {useAppSelector} from '../../hooks/useStore';

/** A screen's content while its data loads: a skeleton, or a retry if the first pull has failed. */
export function WorkspacePending(): ReactElement {
  const {t} = useTranslation();

  const isOffline = useAppSelector(selectIsOffline);
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  const {runAction, isRunning} = useAction();

  if (hasWorkspace || !isOffline) {
    return <Skeleton rowCount={4} />;
  }
  return (
    <EmptyState
      illustration="offline"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
      action={{label: t('retry'), onPress: () => runAction(syncNow()), isLoading: isRunning}}
    />
  );
}
