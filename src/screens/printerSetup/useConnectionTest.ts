import {useRef, useState} from 'react';
import type {ReadBlocker} from '../../features/autoRead/localNetwork';
import {testConnection, type TestedReading} from '../../features/printerSetup/printerSetupThunks';
import {useAppDispatch} from '../../hooks/useStore';
import type {ReadFailure, ReadTarget} from '../../platform/printerTypes';

export type TestState =
  | {status: 'idle' | 'running'}
  | {status: 'blocked'; blocker: ReadBlocker}
  | {status: 'failed'; failure: ReadFailure}
  | ({status: 'passed'} & TestedReading);

interface ConnectionTest {
  test: TestState;
  /** The result is dropped when `resetTest` or another run has superseded this one. */
  runTest(target: ReadTarget): Promise<void>;
  resetTest(): void;
}

export function useConnectionTest(printerId?: string): ConnectionTest {
  const dispatch = useAppDispatch();
  const [test, setTest] = useState<TestState>({status: 'idle'});
  const latestRunId = useRef(0);

  async function readTarget(target: ReadTarget): Promise<TestState> {
    const attempt = await dispatch(testConnection(target, printerId));
    if (attempt.blocker) {
      return {status: 'blocked', blocker: attempt.blocker};
    }
    const {at, result} = attempt.value;
    return result.isSuccess
      ? {status: 'passed', at, reading: result.reading}
      : {status: 'failed', failure: result.failure};
  }

  return {
    test,
    async runTest(target) {
      const runId = ++latestRunId.current;
      setTest({status: 'running'});
      const finishedTest = await readTarget(target);
      if (runId === latestRunId.current) {
        setTest(finishedTest);
      }
    },
    resetTest() {
      latestRunId.current += 1;
      setTest({status: 'idle'});
    },
  };
}
