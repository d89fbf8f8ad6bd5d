import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {
  openNotificationSettings,
  refreshPermission,
  requestPermission,
} from '../../features/alerts/alertThunks';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';

/** Explains how to allow notifications until they are allowed. */
export function PermissionBanner(): ReactElement | null {
  const {t} = useTranslation('alerts');
  const {lifecycle} = usePlatform();
  const dispatch = useAppDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const permission = useAppSelector(state => state.alerts.permission);

  useEffect(() => {
    function checkPermission(): void {
      dispatch(refreshPermission()).catch(error =>
        console.warn('Failed to read the notification permission', error),
      );
    }
    checkPermission();
    // The user changes the permission in the system settings, while the app is in the background.
    return lifecycle.subscribe(isInForeground => isInForeground && checkPermission());
  }, [dispatch, lifecycle]);

  if (permission === null || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'low' : 'accent'}
      icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
      actions={[
        {
          label: t(`permission.${permission}.action`),
          onPress: () =>
            dispatchWithToast(isDenied ? openNotificationSettings() : requestPermission()),
        },
      ]}
    />
  );
}
