import {Platform} from 'react-native';
import type {Sockets} from '../socketTypes';
import {connectTcp} from './socketsTcp';
import {openUdp} from './socketsUdp';

/** react-native-tcp-socket runs blocking connects on a pool of this many threads. */
const ANDROID_CONNECT_THREAD_COUNT = 2;

export const nativeSockets: Sockets = {
  maxConcurrentConnects: Platform.OS === 'android' ? ANDROID_CONNECT_THREAD_COUNT : Infinity,
  connectTcp,
  openUdp,
};
