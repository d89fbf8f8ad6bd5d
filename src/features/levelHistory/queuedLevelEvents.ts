import type {LevelEvent} from '../../services/api/types';
import type {Mutation} from '../../sync/mutations';

/** The manual level events among `mutations`, as the server will store them. */
export function getQueuedLevelEvents(mutations: Mutation[]): LevelEvent[] {
  return mutations.flatMap(mutation =>
    mutation.type === 'addLevelEvent' ? [{...mutation.body, user_id: mutation.userId}] : [],
  );
}
