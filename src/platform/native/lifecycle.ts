import {AppState} from 'react-native';
import type {AppLifecycle} from '../types';

/** `inactive` counts as foreground: iOS reports it under a system prompt or Control Center. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const nativeLifecycle: AppLifecycle = {
  isInForeground,

  subscribe(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = !wasInForeground;
        listener(wasInForeground);
      }
    });
    return () => subscription.remove();
  },
};
