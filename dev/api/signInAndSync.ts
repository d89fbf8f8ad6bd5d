import {signIn, syncNow} from '../../src/features/session/sessionThunks';
import type {Runtime} from '../../src/runtime';

/** Signs an app in as its sign-in screen does, and resolves after the first sync. */
export async function signInAndSync(
  runtime: Runtime,
  {email, code}: {email: string; code: string},
): Promise<void> {
  await runtime.start();
  await runtime.store.dispatch(signIn(email, code));
  await runtime.store.dispatch(syncNow());
}
