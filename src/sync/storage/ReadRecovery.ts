export type RecoveryChoice = 'retry' | 'discard';

/**
 * Suspends a failed storage read until the user chooses what to do. Treating the failure as empty
 * storage would let the next write overwrite data that may still be readable.
 */
export class ReadRecovery {
  private waitingReads: ((choice: RecoveryChoice) => void)[] = [];
  private readonly onFailureChanged: (hasFailure: boolean) => void;

  constructor(onFailureChanged: (hasFailure: boolean) => void) {
    this.onFailureChanged = onFailureChanged;
  }

  /** Resolves once `read` has succeeded. `discard` removes the data that `read` fails on. */
  async readWithRecovery<Value>(
    read: () => Promise<Value>,
    discard?: () => Promise<void>,
  ): Promise<Value> {
    let choice: RecoveryChoice = 'retry';
    for (;;) {
      try {
        if (choice === 'discard') {
          await discard?.();
        }
        return await read();
      } catch {
        choice = await this.waitForChoice();
      }
    }
  }

  resumeReads(choice: RecoveryChoice): void {
    this.onFailureChanged(false);
    this.waitingReads.splice(0).forEach(resume => resume(choice));
  }

  private waitForChoice(): Promise<RecoveryChoice> {
    return new Promise(resolve => {
      this.waitingReads.push(resolve);
      this.onFailureChanged(true);
    });
  }
}
