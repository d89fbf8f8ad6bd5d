import type {ReactElement} from 'react';
import type {BrowserServices} from '../phone/createBrowserServices';
import {readSettings, writeSettings, type PreviewSettings} from '../previewSettings';
import {OptionGroup} from './OptionGroup';

interface ControlsProps {
  services: BrowserServices;
  onChange(): void;
}

export function Controls({services, onChange}: ControlsProps): ReactElement {
  const settings = readSettings();

  function changeSettings(changes: Partial<PreviewSettings>): void {
    writeSettings(changes);
    onChange();
  }

  function switchAppsAndReturn(): void {
    services.lifecycle.setForeground(false);
    services.lifecycle.setForeground(true);
  }

  return (
    <>
      <OptionGroup
        label="Connection"
        options={{wifi: 'Wi-Fi', cellular: 'Cellular', offline: 'Offline'}}
        value={settings.connection}
        onChange={connection => {
          services.network.setConnection(connection);
          onChange();
        }}
      />
      <OptionGroup
        label="Notifications"
        options={{undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied'}}
        value={settings.notificationPermission}
        onChange={notificationPermission => changeSettings({notificationPermission})}
      />
      <OptionGroup
        label="Local network"
        options={{unknown: 'Unknown', granted: 'Allowed', denied: 'Denied'}}
        value={settings.localNetworkAccess}
        onChange={localNetworkAccess => changeSettings({localNetworkAccess})}
      />
      <OptionGroup
        label="Purchases"
        options={{succeed: 'Succeed', cancel: 'Cancel', fail: 'Fail'}}
        value={settings.billingOutcome}
        onChange={billingOutcome => changeSettings({billingOutcome})}
      />
      <div className="actions">
        <button onClick={switchAppsAndReturn}>Switch apps and return</button>
        <button
          disabled={!services.backgroundTasks.isScheduled()}
          onClick={services.backgroundTasks.runTask}>
          Run background read
        </button>
        <button
          disabled={!settings.entitlement}
          onClick={() => changeSettings({entitlement: null})}>
          Forget purchase
        </button>
      </div>
    </>
  );
}
