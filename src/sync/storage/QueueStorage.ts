import type {Session} from '../../services/api/types';
import type {EncryptedStorage} from '../../services/storage/createEncryptedStorage';
import type {Mutation} from '../mutations';
import type {ReadRecovery} from './ReadRecovery';

/** Increment when the shape of `Mutation` changes, and convert older entries in `readMutation`. */
const QUEUE_VERSION = 1;
const SEQUENCE_DIGIT_COUNT = 12;

interface StoredMutation {
  version: number;
  mutation: Mutation;
}

/**
 * The stored queue of one user in one workspace. Each mutation has its own key,
 * `queue/<user>/<workspace>/<sequence number>`, so an append costs the same at any queue length.
 */
export class QueueStorage {
  private readonly storage: EncryptedStorage;
  private readonly userPrefix: string;
  private readonly prefix: string;
  private readonly keyByMutationId = new Map<string, string>();
  private nextSequenceNumber = 0;

  constructor(storage: EncryptedStorage, session: Session) {
    this.storage = storage;
    this.userPrefix = `queue/${session.user_id}/`;
    this.prefix = `${this.userPrefix}${session.workspace_id}/`;
  }

  /** Returns the stored mutations, oldest first. Call it before `appendMutations`. */
  async loadMutations(recovery: ReadRecovery): Promise<Mutation[]> {
    const keys = (await recovery.readWithRecovery(() => this.storage.listKeys(this.prefix))).sort();
    const lastKey = keys[keys.length - 1];
    this.nextSequenceNumber = lastKey ? Number(lastKey.slice(this.prefix.length)) + 1 : 0;
    const mutations = await Promise.all(
      keys.map(key =>
        recovery.readWithRecovery(
          () => this.readMutation(key),
          () => this.storage.removeValues([key]),
        ),
      ),
    );
    return mutations.filter(mutation => mutation !== null);
  }

  /** Stores all of `mutations` or none. */
  async appendMutations(mutations: Mutation[]): Promise<void> {
    const values: Record<string, StoredMutation> = {};
    for (const mutation of mutations) {
      const key = this.prefix + String(this.nextSequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, '0');
      this.nextSequenceNumber += 1;
      this.keyByMutationId.set(mutation.id, key);
      values[key] = {version: QUEUE_VERSION, mutation};
    }
    await this.storage.writeValues(values);
  }

  async removeMutations(mutations: Mutation[]): Promise<void> {
    const keys = mutations.flatMap(({id}) => this.keyByMutationId.get(id) ?? []);
    if (keys.length > 0) {
      await this.storage.removeValues(keys);
    }
    mutations.forEach(({id}) => this.keyByMutationId.delete(id));
  }

  async eraseQueue(): Promise<void> {
    await this.storage.removeValues(await this.storage.listKeys(this.prefix));
  }

  /** A user has one workspace, so a queue for any other can never be sent. */
  async eraseQueuesOfOtherWorkspaces(): Promise<void> {
    const keys = await this.storage.listKeys(this.userPrefix);
    await this.storage.removeValues(keys.filter(key => !key.startsWith(this.prefix)));
  }

  private async readMutation(key: string): Promise<Mutation | null> {
    const stored = (await this.storage.readValue(key)) as StoredMutation | undefined;
    if (!stored) {
      return null;
    }
    if (stored.version !== QUEUE_VERSION) {
      throw new Error(`${key} has version ${stored.version}, expected ${QUEUE_VERSION}`);
    }
    this.keyByMutationId.set(stored.mutation.id, key);
    return stored.mutation;
  }
}
