import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ScrollScreen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {syncNow} from '../../../features/session/sessionThunks';
import {selectHasWorkspace, selectIsOffline} from '../../../features/workspace/workspaceSelectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAction} from '../hooks/useAction';

/** Stands in for a screen until the stock movements have loaded, since its counts need them. */
export function StockLoadingScreen({title}: {title: string}): ReactElement {
  const {t} = useTranslation(['stock', 'common']);
  const dispatch = useAppDispatch();
  const {runAction, isRunning} = useAction();
  const hasFailed = useAppSelector(state => selectIsOffline(state) && !selectHasWorkspace(state));

  async function retrySync(): Promise<void> {
    await dispatch(syncNow());
  }

  return (
    <ScrollScreen title={title}>
      {hasFailed ? (
        <EmptyState
          illustration="offline"
          title={t('loadFailure.title')}
          message={t('loadFailure.message')}
          action={{
            label: t('common:retry'),
            isLoading: isRunning,
            onPress: () => runAction(retrySync),
          }}
        />
      ) : (
        <Skeleton />
      )}
    </ScrollScreen>
  );
}
