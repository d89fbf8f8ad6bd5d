import type {Session} from '../../services/api/types';
import type {EncryptedStorage} from '../../services/storage/createEncryptedStorage';
import type {Mutation} from '../mutations';
import type {ReadRecovery} from './ReadRecovery';

/** Increment when the shape of `Mutation` changes, and convert older entries in `readEntry`. */
const QUEUE_VERSION = 1;
const KEY_PREFIX = 'queue/';
const SEQUENCE_DIGIT_COUNT = 12;

interface StoredEntry {
  version: number;
  /** The author's address, which outlasts the user id when an account is deleted and recreated. */
  email: string;
  mutations: Mutation[];
}

/**
 * The stored queue of one user in one workspace. The mutations of each save are one entry,
 * `queue/<user>/<workspace>/<sequence number>`, so an append costs the same at any queue length.
 */
export class QueueStorage {
  private readonly storage: EncryptedStorage;
  private readonly email: string;
  private readonly userPrefix: string;
  private readonly prefix: string;
  private readonly keyByLastMutationId = new Map<string, string>();
  private nextSequenceNumber = 0;

  constructor(storage: EncryptedStorage, session: Session) {
    this.storage = storage;
    this.email = session.email;
    this.userPrefix = `${KEY_PREFIX}${session.user_id}/`;
    this.prefix = `${this.userPrefix}${session.workspace_id}/`;
  }

  /** Returns the stored mutations, oldest first. Call it before `appendMutations`. */
  async loadMutations(recovery: ReadRecovery): Promise<Mutation[]> {
    const keys = (await recovery.readWithRecovery(() => this.storage.listKeys(this.prefix))).sort();
    const lastKey = keys[keys.length - 1];
    this.nextSequenceNumber = lastKey ? Number(lastKey.slice(this.prefix.length)) + 1 : 0;
    const entries = await Promise.all(
      keys.map(key =>
        recovery.readWithRecovery(
          () => this.readEntry(key),
          () => this.storage.removeValues([key]),
        ),
      ),
    );
    return entries.flat();
  }

  /** `mutations` must not be empty. */
  async appendMutations(mutations: Mutation[]): Promise<void> {
    const key = this.prefix + String(this.nextSequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, '0');
    this.nextSequenceNumber += 1;
    const entry: StoredEntry = {version: QUEUE_VERSION, email: this.email, mutations};
    await this.storage.writeValues({[key]: entry});
    this.indexEntry(key, mutations);
  }

  /**
   * An entry is removed with its last mutation, which the server answers after the others. After a
   * restart before that, the entry's earlier mutations are sent again, which changes nothing.
   */
  async removeMutations(mutations: Mutation[]): Promise<void> {
    const keys = mutations.flatMap(({id}) => this.keyByLastMutationId.get(id) ?? []);
    if (keys.length > 0) {
      await this.storage.removeValues(keys);
    }
    mutations.forEach(({id}) => this.keyByLastMutationId.delete(id));
  }

  async eraseQueue(): Promise<void> {
    await this.storage.removeValues(await this.storage.listKeys(this.prefix));
  }

  /** An address has one user and one workspace, so its other queues can never be sent. */
  async eraseObsoleteQueues(): Promise<void> {
    const obsoleteKeys: string[] = [];
    for (const key of await this.storage.listKeys(KEY_PREFIX)) {
      if (!key.startsWith(this.prefix) && (await this.hasSameAuthor(key))) {
        obsoleteKeys.push(key);
      }
    }
    await this.storage.removeValues(obsoleteKeys);
  }

  private async hasSameAuthor(key: string): Promise<boolean> {
    if (key.startsWith(this.userPrefix)) {
      return true;
    }
    // Another user's unreadable entry must not block this sign-in.
    const entry = await this.storage.readValue(key).catch(() => undefined);
    return (entry as StoredEntry | undefined)?.email === this.email;
  }

  private async readEntry(key: string): Promise<Mutation[]> {
    const entry = (await this.storage.readValue(key)) as StoredEntry | undefined;
    if (!entry) {
      return [];
    }
    if (entry.version !== QUEUE_VERSION) {
      throw new Error(`${key} has version ${entry.version}, expected ${QUEUE_VERSION}`);
    }
    this.indexEntry(key, entry.mutations);
    return entry.mutations;
  }

  private indexEntry(key: string, mutations: Mutation[]): void {
    this.keyByLastMutationId.set(mutations[mutations.length - 1].id, key);
  }
}
