import {useEffect, useState} from 'react';
import {findBlocker, type ReadBlocker} from '../../features/autoRead/localNetwork';
import {usePlatform} from '../../platform/PlatformContext';
import type {DiscoveredPrinter} from '../../platform/printerTypes';
import type {Unsubscribe} from '../../platform/types';
import {useRetryWhenUnblocked} from '../autoRead/useRetryWhenUnblocked';

/** After this the search is shown as finished, although a printer that wakes later still appears. */
const SEARCH_DURATION_MS = 6000;

interface Discovery {
  status: 'searching' | 'finished' | 'failed';
  blocker: ReadBlocker | null;
  /** In order of arrival, so that a new row does not move the one about to be tapped. */
  printers: DiscoveredPrinter[];
}

const INITIAL_DISCOVERY: Discovery = {status: 'searching', blocker: null, printers: []};

function upsertPrinter(
  printers: DiscoveredPrinter[],
  printer: DiscoveredPrinter,
): DiscoveredPrinter[] {
  return [...new Map([...printers, printer].map(entry => [entry.address, entry])).values()];
}

/** Browses the local network while the component is mounted. */
export function useDiscovery(): Discovery & {restartDiscovery(): void} {
  const platform = usePlatform();
  const [discovery, setDiscovery] = useState(INITIAL_DISCOVERY);
  const [runId, setRunId] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let stopDiscovery: Unsubscribe | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function finishSearch(status: Discovery['status']): void {
      clearTimeout(timer);
      setDiscovery(current => ({...current, status}));
    }

    void findBlocker(platform).then(blocker => {
      if (isCancelled) {
        return;
      }
      if (blocker) {
        setDiscovery({status: 'finished', blocker, printers: []});
        return;
      }
      timer = setTimeout(() => finishSearch('finished'), SEARCH_DURATION_MS);
      stopDiscovery = platform.printerDiscovery.startDiscovery(
        printer =>
          setDiscovery(current => ({
            ...current,
            printers: upsertPrinter(current.printers, printer),
          })),
        () => finishSearch('failed'),
      );
    });

    return () => {
      isCancelled = true;
      clearTimeout(timer);
      stopDiscovery?.();
    };
  }, [platform, runId]);

  function restartDiscovery(): void {
    setDiscovery(INITIAL_DISCOVERY);
    setRunId(id => id + 1);
  }

  useRetryWhenUnblocked(discovery.blocker, restartDiscovery);
  return {...discovery, restartDiscovery};
}
