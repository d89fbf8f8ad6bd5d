import type {Api} from '../../src/services/api/createApi';
import type {SyncResponse} from '../../src/services/api/types';
import {applyMutations} from '../../src/sync/applyMutations';
import type {Mutation} from '../../src/sync/mutations';
import type {RecordMap} from '../../src/utils/collections';
import {buildSession} from './builders';

export interface StubServer {
  /** Jest mocks that succeed until a test changes them. */
  api: jest.Mocked<Api>;
  /** Replaces these parts of the workspace for the next pull, as a teammate's edit would. */
  setRecords(changes: Partial<SyncResponse>): void;
}

function indexById<Item extends {id: string}>(items: Item[]): RecordMap<Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

function applyToSnapshot(snapshot: SyncResponse, mutations: Mutation[]): SyncResponse {
  const view = applyMutations(
    {
      printers: indexById(snapshot.printers),
      cartridges: indexById(snapshot.cartridges),
      replacements: indexById(snapshot.replacements),
      stockMovements: indexById(snapshot.stock_movements),
      orderLines: indexById(snapshot.order_lines),
      partMinimums: indexById(snapshot.part_minimums),
    },
    mutations,
  );
  return {
    ...snapshot,
    printers: Object.values(view.printers),
    cartridges: Object.values(view.cartridges),
    replacements: Object.values(view.replacements),
    stock_movements: Object.values(view.stockMovements),
    order_lines: Object.values(view.orderLines),
    part_minimums: Object.values(view.partMinimums),
  };
}

/**
 * An API for screen and thunk tests. It confirms each write with the app's own rules, so it proves
 * nothing about the server: the tests in e2e/ do that.
 */
export function createStubServer(
  initialSnapshot: SyncResponse,
  getAcceptedMutations: () => Mutation[],
): StubServer {
  let snapshot = initialSnapshot;
  const mockWrite = (): jest.Mock => jest.fn(async () => ({revision: snapshot.revision + 1}));
  const mockResult = (result?: unknown): jest.Mock => jest.fn(async () => result);

  async function pullChanges(): Promise<SyncResponse> {
    snapshot = {
      ...applyToSnapshot(snapshot, getAcceptedMutations()),
      revision: snapshot.revision + 1,
      server_time: new Date().toISOString(),
    };
    return snapshot;
  }

  return {
    api: {
      openLiveSocket: jest.fn(() => ({send: jest.fn(), close: jest.fn()}) as unknown as WebSocket),
      pullChanges: mockResult().mockImplementation(pullChanges),
      sendWrite: mockWrite(),
      requestCode: mockResult(),
      verifyCode: mockResult(buildSession()),
      logOut: mockResult(),
      getLevelEvents: mockResult({events: [], next_cursor: null}),
      inviteMember: mockWrite(),
      removeMember: mockWrite(),
      getInvitations: mockResult([]),
      acceptInvitation: mockResult(buildSession()),
      declineInvitation: mockResult(),
      setCurrency: mockWrite(),
      submitReceipt: mockWrite(),
      deleteWorkspace: mockResult(),
      setEmailAlerts: mockWrite(),
      deleteAccount: mockResult(),
    },
    setRecords(changes) {
      snapshot = {...snapshot, ...changes};
    },
  };
}
