import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {HeaderSlotContext} from './components/Header';
import {UiProviders} from './components/UiProviders';
import {useAppSelector} from './hooks/useStore';
import {RootNavigator} from './navigation/RootNavigator';
import {PlatformContext} from './platform/PlatformContext';
import type {Runtime} from './runtime';
import {StartupScreen} from './screens/startup/StartupScreen';
import {SyncBanners} from './screens/startup/SyncBanners';

const syncBanners = <SyncBanners />;

export function App({runtime}: {runtime: Runtime}): ReactElement {
  useEffect(() => {
    runtime.start();
  }, [runtime]);

  return (
    <AppProviders runtime={runtime}>
      <AppContent />
    </AppProviders>
  );
}

export function AppProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  return (
    <Provider store={runtime.store}>
      <PlatformContext value={runtime.platform}>
        <HeaderSlotContext value={syncBanners}>
          <ThemedProviders>{children}</ThemedProviders>
        </HeaderSlotContext>
      </PlatformContext>
    </Provider>
  );
}

function ThemedProviders({children}: {children: ReactNode}): ReactElement {
  const appearance = useAppSelector(state => state.preferences.appearance);
  return <UiProviders appearance={appearance}>{children}</UiProviders>;
}

function AppContent(): ReactElement {
  const isReady = useAppSelector(
    ({syncStatus}) => syncStatus.isLoaded && !syncStatus.hasReadFailure,
  );
  // The key resets the navigation state when the user moves to another workspace.
  const workspaceId = useAppSelector(state => state.session.current?.workspace_id);
  if (!isReady) {
    return <StartupScreen />;
  }
  return <RootNavigator key={workspaceId} isSignedIn={workspaceId !== undefined} />;
}
