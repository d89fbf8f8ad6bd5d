import {useEffect, useEffectEvent, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useKeyboardHeight} from './useKeyboardHeight';

/**
 * Returns the `onLayout` of a view that the keyboard shrinks, and calls `onResize` once it has.
 * The layout precedes the keyboard's event on iOS and follows it on Android, so either triggers it.
 */
export function useKeyboardResize(onResize: () => void): (event: LayoutChangeEvent) => void {
  const keyboardHeight = useKeyboardHeight();
  const [viewHeight, setViewHeight] = useState(0);
  const handleResize = useEffectEvent(onResize);
  useEffect(() => {
    if (keyboardHeight > 0) {
      handleResize();
    }
  }, [keyboardHeight, viewHeight]);
  return event => setViewHeight(event.nativeEvent.layout.height);
}
