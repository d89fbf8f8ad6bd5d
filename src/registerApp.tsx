import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './App';
import type {PlatformServices} from './platform/types';
import {createRuntime, type Runtime} from './runtime';

/** Registers the root component, and returns its runtime for the background task. */
export function registerApp(services: PlatformServices): Runtime {
  const runtime = createRuntime(services);
  AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
  return runtime;
}
