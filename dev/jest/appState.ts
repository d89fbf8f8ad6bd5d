import {AppState, type AppStateStatus} from 'react-native';

export interface AppStateControl {
  changeTo(state: AppStateStatus): void;
}

/** Makes the preset's `AppState` mock deliver changes, starting from `active`. */
export function controlAppState(): AppStateControl {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return {
    changeTo(state) {
      AppState.currentState = state;
      [...listeners].forEach(listener => listener(state));
    },
  };
}
