import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {HeaderSlotContext} from './components/Header';
import {UiProviders} from './components/UiProviders';
import {useAppSelector} from './hooks/useStore';
import {RootNavigator} from './navigation/RootNavigator';
import {PlatformContext, usePlatform} from './platform/PlatformContext';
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
  const platform = usePlatform();
  useEffect(() => platform.appearance.setColorScheme(appearance), [appearance, platform]);
  // The key resets navigation, dialogs and sheets when a session begins, ends or changes workspace.
  const workspaceId = useAppSelector(state => state.session.current?.workspace_id);
  return (
    <UiProviders key={workspaceId} appearance={appearance}>
      {children}
    </UiProviders>
  );
}

function AppContent(): ReactElement {
  const isReady = useAppSelector(
    ({syncStatus}) => syncStatus.isLoaded && !syncStatus.hasReadFailure,
  );
  const isSignedIn = useAppSelector(state => state.session.current !== null);
  if (!isReady) {
    return <StartupScreen />;
  }
  return <RootNavigator isSignedIn={isSignedIn} />;
}
