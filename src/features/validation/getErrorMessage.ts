import {i18n} from '../../i18n/i18n';
import {ApiError, ConnectionError} from '../../services/api/errors';
import {StorageError} from '../../services/storage/createEncryptedStorage';

/** The text to show for an error that a thunk rejected with. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof ConnectionError) {
    return i18n.t('sync:errors.connection');
  }
  return i18n.t(error instanceof StorageError ? 'sync:errors.storage' : 'sync:errors.unexpected');
}
