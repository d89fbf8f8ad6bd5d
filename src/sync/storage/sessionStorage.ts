import type {SecureStorage} from '../../platform/types';
import type {Session} from '../../services/api/types';

const SESSION_KEY = 'session';

export async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  const text = await secureStorage.getItem(SESSION_KEY);
  return text === null ? null : JSON.parse(text);
}

export function writeSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  // The notice about a joined workspace is shown once, so it is not stored.
  return secureStorage.setItem(SESSION_KEY, JSON.stringify({...session, joined_owner_email: null}));
}

export function removeSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
