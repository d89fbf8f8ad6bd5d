import {AppRegistry} from 'react-native';
import {name as appName} from '../../../app.json';
import {registerApp} from '../../../src/registerApp';
import type {Runtime} from '../../../src/runtime';
import {signInAndSync} from '../../api/signInAndSync';
import {readSettings} from '../previewSettings';
import {createBrowserServices, type BrowserServices} from './createBrowserServices';
import './phone.css';

/** What the shell and the browser tests reach as `window.tonerly`. */
export interface PreviewHandle {
  services: BrowserServices;
  runtime: Runtime;
  signIn(request: {email: string; code: string}): Promise<void>;
}

declare global {
  interface Window {
    tonerly?: PreviewHandle;
  }
}

export async function runApp(rootElement: HTMLElement): Promise<void> {
  const isFramed = window.parent !== window;
  document.body.classList.toggle('has-insets', isFramed || readSettings().hasInsets);
  const services = await createBrowserServices();
  const runtime = registerApp(services);
  AppRegistry.runApplication(appName, {rootTag: rootElement});
  window.tonerly = {services, runtime, signIn: request => signInAndSync(runtime, request)};
}
