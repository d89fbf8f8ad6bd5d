import {useState} from 'react';
import {useToast} from '../../components/Toast';
import {selectIsReading} from '../../features/autoRead/autoReadSelectors';
import type {ReadOutcome} from '../../features/autoRead/autoReadSlice';
import {readPrinterNow} from '../../features/autoRead/autoReadThunks';
import type {ReadBlocker} from '../../features/autoRead/localNetwork';
import {getErrorMessage} from '../../features/validation/getErrorMessage';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useRetryWhenUnblocked} from './useRetryWhenUnblocked';

interface PrinterRead {
  /** Resolves to null when the read was blocked or could not be saved. */
  readNow(options?: {acceptsOtherDevice: boolean}): Promise<ReadOutcome | null>;
  isReading: boolean;
  blocker: ReadBlocker | null;
}

export function useReadNow(printerId: string): PrinterRead {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasActiveRead = useAppSelector(state => selectIsReading(state, printerId));
  const [isPending, setIsPending] = useState(false);
  const [blocker, setBlocker] = useState<ReadBlocker | null>(null);

  const readNow: PrinterRead['readNow'] = async options => {
    setIsPending(true);
    setBlocker(null);
    try {
      const report = await dispatch(readPrinterNow(printerId, options));
      setBlocker(report.blocker);
      return report.outcomes[0] ?? null;
    } catch (error) {
      showToast({message: getErrorMessage(error), tone: 'out'});
      return null;
    } finally {
      setIsPending(false);
    }
  };

  useRetryWhenUnblocked(blocker, readNow);
  return {readNow, isReading: isPending || hasActiveRead, blocker};
}
