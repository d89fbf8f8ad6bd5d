import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {syncNow} from '../../features/session/sessionThunks';
import {selectIsOffline} from '../../features/workspace/workspaceSelectors';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

/** A screen's content until the first pull arrives: a skeleton, or a retry while offline. */
export function WorkspacePending(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySync(): Promise<void> {
    setIsRetrying(true);
    await dispatch(syncNow());
    setIsRetrying(false);
  }

  if (!isOffline) {
    return <Skeleton rowCount={4} />;
  }
  return (
    <EmptyState
      illustration="offline"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
      action={{label: t('retry'), onPress: retrySync, isLoading: isRetrying}}
    />
  );
}
