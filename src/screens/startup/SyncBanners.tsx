import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {rejectionDismissed} from '../../sync/state/statusSlice';

/** Shown under the header of every screen. */
export function SyncBanners(): ReactElement {
  const {t} = useTranslation('sync');
  const dispatch = useAppDispatch();
  const {isOffline, hasWriteFailure, rejection} = useAppSelector(state => state.syncStatus);
  return (
    <>
      {isOffline && <Banner isStrip tone="low" icon="cloud-off-outline" message={t('offline')} />}
      {hasWriteFailure && <Banner isStrip tone="out" message={t('writeFailed')} />}
      {rejection && (
        <Banner
          isStrip
          tone="out"
          message={t('rejected', rejection)}
          onDismiss={() => dispatch(rejectionDismissed())}
        />
      )}
    </>
  );
}
