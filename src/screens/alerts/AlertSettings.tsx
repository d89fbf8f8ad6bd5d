import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {selectAreEmailAlertsEnabled} from '../../features/alerts/alertSelectors';
import {setEmailAlerts, setPhoneAlerts} from '../../features/alerts/alertThunks';
import {selectIsPro} from '../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDispatchWithToast} from '../../hooks/useDispatchWithToast';
import {useAppSelector} from '../../hooks/useStore';
import {PermissionBanner} from './PermissionBanner';

export function AlertSettings(): ReactElement {
  const {t} = useTranslation('alerts');
  const dispatchWithToast = useDispatchWithToast();
  const isPro = useAppSelector(selectIsPro);
  const isEnabled = useAppSelector(state => state.preferences.areAlertsEnabled);
  if (!isPro) {
    return <LockedAlertSettings />;
  }
  return (
    <>
      <ListGroup label={t('settings.label')} footer={isEnabled ? t('settings.footer') : undefined}>
        <SwitchRow
          icon="bell-outline"
          title={t('settings.phone')}
          subtitle={t('settings.phoneDescription')}
          isOn={isEnabled}
          onChange={isOn => dispatchWithToast(setPhoneAlerts(isOn))}
        />
        <EmailAlertsRow />
      </ListGroup>
      {isEnabled && <PermissionBanner />}
    </>
  );
}

function LockedAlertSettings(): ReactElement {
  const {t} = useTranslation(['alerts', 'plan']);
  const navigation = useAppNavigation();
  return (
    <ListGroup label={t('settings.label')}>
      <ListRow
        icon="bell-outline"
        title={t('settings.phone')}
        subtitle={t('settings.locked')}
        trailing={<Badge icon="lock-outline" label={t('plan:proBadge')} />}
        hasChevron={false}
        accessibilityLabel={t('settings.lockedLabel')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}

function EmailAlertsRow(): ReactElement {
  const {t} = useTranslation('alerts');
  const dispatchWithToast = useDispatchWithToast();
  const isEnabled = useAppSelector(selectAreEmailAlertsEnabled);
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);

  async function saveEmailAlerts(isOn: boolean): Promise<void> {
    setRequestedValue(isOn);
    await dispatchWithToast(setEmailAlerts(isOn));
    setRequestedValue(null);
  }

  return (
    <SwitchRow
      icon="email-outline"
      title={t('settings.email')}
      subtitle={t('settings.emailDescription')}
      isOn={requestedValue ?? isEnabled}
      isDisabled={requestedValue !== null}
      onChange={saveEmailAlerts}
    />
  );
}
