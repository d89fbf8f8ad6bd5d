/** Runs a command's body. A failure prints its message alone, without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  // Child processes are ended by `exit` listeners, which a default signal handler would skip.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }
  main().catch((error: Error) => exitWithError(error.message));
}

export function exitWithError(message: string): never {
  console.error(message.trim());
  process.exit(1);
}
