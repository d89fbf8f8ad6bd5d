import {useRef, useState} from 'react';
import {useDispatchWithToast, type DispatchWithToast} from './useDispatchWithToast';

interface ActionRunner {
  /** Takes a thunk or any async function. A call during another call resolves to false. */
  runAction: DispatchWithToast;
  isRunning: boolean;
}

/** `useDispatchWithToast` for a control that shows a busy state and must not run twice at once. */
export function useAction(): ActionRunner {
  const dispatchWithToast = useDispatchWithToast();
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before `isRunning` has rendered.
  const isLocked = useRef(false);

  const runAction: DispatchWithToast = async (thunk, successMessage) => {
    if (isLocked.current) {
      return false;
    }
    isLocked.current = true;
    setIsRunning(true);
    const isSuccess = await dispatchWithToast(thunk, successMessage);
    isLocked.current = false;
    setIsRunning(false);
    return isSuccess;
  };

  return {runAction, isRunning};
}
