import type {AppLifecycle} from '../../src/platform/types';
import {createEmitter} from './createEmitter';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isInForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setForeground(value) {
      isInForeground = value;
      changes.emit(value);
    },
  };
}
