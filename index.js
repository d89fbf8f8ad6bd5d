// Defines `crypto.getRandomValues`, which uuid needs, so it must load first.
import 'react-native-get-random-values';
import {serverUrl} from './app.json';
import {runBackgroundRead} from './src/features/alerts/backgroundRead';
import {registerHeadlessTask} from './src/platform/native/backgroundTasks';
import {createNativeServices} from './src/platform/native/createNativeServices';
import {parseReleaseServerUrl} from './src/platform/native/releaseServerUrl';
import {registerApp} from './src/registerApp';

const runtime = registerApp(createNativeServices(parseReleaseServerUrl(serverUrl)));
registerHeadlessTask(() => runBackgroundRead(runtime));
