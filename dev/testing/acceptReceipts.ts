import {buildWorkspace} from './builders';
import type {StubServer} from './createStubServer';

/** Makes the stub server answer every receipt by granting Pro until `expiresAt`. */
export function acceptReceipts(
  {api, setRecords}: StubServer,
  expiresAt: string | null = null,
): void {
  api.submitReceipt.mockImplementation(async () => {
    setRecords({workspace: buildWorkspace({plan: 'pro', pro_expires_at: expiresAt})});
    return {revision: 1};
  });
}
