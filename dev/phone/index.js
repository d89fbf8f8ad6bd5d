// Defines `crypto.getRandomValues`, which uuid needs, so it must load first.
import 'react-native-get-random-values';
import {NativeModules} from 'react-native';
import {runBackgroundRead} from '../../src/features/alerts/backgroundRead';
import {registerHeadlessTask} from '../../src/platform/native/backgroundTasks';
import {createNativeServices} from '../../src/platform/native/createNativeServices';
import {registerApp} from '../../src/registerApp';
import {createFakeBilling} from '../fakes/fakeBilling';
import {getDevServerUrl} from './devServerUrl';

const serverUrl = getDevServerUrl(NativeModules.SourceCode.getConstants().scriptURL);
const runtime = registerApp({...createNativeServices(serverUrl), billing: createFakeBilling()});
registerHeadlessTask(() => runBackgroundRead(runtime));
