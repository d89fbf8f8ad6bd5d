import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useToast, type ToastOptions} from '../../components/Toast';
import {refreshPrinters, type ReadReport} from '../../features/autoRead/autoReadThunks';
import {selectPrinter} from '../../features/printers/printerSelectors';
import {syncNow} from '../../features/session/sessionThunks';
import {getErrorMessage} from '../../features/validation/getErrorMessage';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';
import type {RootState} from '../../store';

interface PrinterRefresh {
  /** Syncs, reads every auto-read printer, and reports the result in a toast. Never rejects. */
  refreshPrinters(): Promise<void>;
  isRefreshing: boolean;
}

export function useRefreshPrinters(): PrinterRefresh {
  const {t} = useTranslation('autoRead');
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const {links} = usePlatform();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const describeReport = useCallback(
    ({blocker, outcomes}: ReadReport): ToastOptions => {
      if (blocker) {
        const message = t(`blocker.${blocker}.toast`);
        const action = {label: t('openSettings'), onPress: () => links.openAppSettings()};
        return blocker === 'access_denied'
          ? {message, tone: 'low', action}
          : {message, tone: 'accent'};
      }
      const failures = outcomes.filter(({error}) => error !== null);
      if (failures.length === 0) {
        return {message: t('refresh.allRead', {count: outcomes.length})};
      }
      if (failures.length > 1) {
        const counts = {count: failures.length, total: outcomes.length};
        return {message: t('refresh.manyFailed', counts), tone: 'low'};
      }
      const [{printerId, error}] = failures;
      const name = selectPrinter(store.getState(), printerId)?.name ?? '';
      return {
        message: t(error === 'device_mismatch' ? 'refresh.oneMismatch' : 'refresh.oneFailed', {
          name,
        }),
        tone: 'low',
        action: {
          label: t('refresh.view'),
          onPress: () => navigation.navigate('PrinterDetail', {printerId}),
        },
      };
    },
    [links, navigation, store, t],
  );

  const runRefresh = useCallback(async (): Promise<void> => {
    setIsRefreshing(true);
    // Printers are on the local network, so their reads do not wait for a slow server.
    const syncResult = dispatch(syncNow());
    try {
      const report = await dispatch(refreshPrinters({isAutomatic: false}));
      if (report.blocker || report.outcomes.length > 0) {
        showToast(describeReport(report));
      }
      await syncResult;
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'out'});
    } finally {
      setIsRefreshing(false);
    }
  }, [describeReport, dispatch, showToast]);

  return {refreshPrinters: runRefresh, isRefreshing};
}
