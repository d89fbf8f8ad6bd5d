import {useRef, useState} from 'react';
import {useToast} from '../../../components/Toast';
import {getErrorMessage} from '../../../features/validation/getErrorMessage';

interface ActionRunner {
  /** Shows a rejection of `action` in a toast. A call during another call is ignored. */
  runAction(action: () => Promise<void>): Promise<void>;
  isRunning: boolean;
}

export function useAction(): ActionRunner {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before `isRunning` has rendered.
  const isLocked = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'out'});
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning};
}
