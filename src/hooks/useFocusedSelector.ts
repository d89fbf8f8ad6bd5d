import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '../store';
import {useAppSelector} from './useStore';

/**
 * Like `useAppSelector`, but a screen without focus keeps the state from when it lost focus.
 * A save on another screen then neither recomputes a memoized `selector` nor re-renders the caller.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const isFocused = useIsFocused();
  const frozenState = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useAppSelector(state => selector(frozenState ?? state));
}
