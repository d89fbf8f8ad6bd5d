import {controlAppState} from '../../../dev/jest/appState';
import {nativeLifecycle} from './lifecycle';

it('reports each move between foreground and background once', () => {
  const appState = controlAppState();
  const listener = jest.fn();
  nativeLifecycle.subscribe(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(appState.changeTo);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('counts a system prompt as foreground', () => {
  controlAppState().changeTo('inactive');

  expect(nativeLifecycle.isInForeground()).toBe(true);
});

it('stops reporting after unsubscribing', () => {
  const appState = controlAppState();
  const listener = jest.fn();
  const unsubscribe = nativeLifecycle.subscribe(listener);

  unsubscribe();
  appState.changeTo('background');

  expect(listener).not.toHaveBeenCalled();
});
