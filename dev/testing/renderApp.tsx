import {NavigationContainer} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {AppProviders} from '../../src/App';
import {useAppSelector} from '../../src/hooks/useStore';
import {RootStack} from '../../src/navigation/RootStack';
import type {RootStackParamList} from '../../src/navigation/routes';
import {startTestApp, type TestApp, type TestAppOptions} from './startTestApp';

type Route = {
  [Name in keyof RootStackParamList]: {name: Name; params?: RootStackParamList[Name]};
}[keyof RootStackParamList];

export interface RenderOptions extends TestAppOptions {
  /** Opens above the tabs. For a tab, pass `{name: 'Tabs', params: {screen: 'Reorder'}}`. */
  route?: Route;
}

function TestNavigator({route}: {route?: Route}): ReactElement {
  const isSignedIn = useAppSelector(state => state.session.current !== null);
  const routes = route?.name === 'Tabs' ? [route] : [{name: 'Tabs'}, ...(route ? [route] : [])];
  return (
    <NavigationContainer initialState={route && {index: routes.length - 1, routes}}>
      <RootStack isSignedIn={isSignedIn} />
    </NavigationContainer>
  );
}

/** Renders the real screens over `app`, for a test that has prepared the app first. */
export async function renderTestApp(app: TestApp, route?: Route): Promise<void> {
  render(
    <AppProviders runtime={app.runtime}>
      <TestNavigator route={route} />
    </AppProviders>,
  );
  // Settles the promises that screens start on mount.
  await act(async () => undefined);
}

/** Starts a test app and renders it. Query it through the testing library's `screen`. */
export async function renderApp({route, ...options}: RenderOptions = {}): Promise<TestApp> {
  const app = await startTestApp(options);
  await renderTestApp(app, route);
  return app;
}
