/** A fault in the developer's setup. The message names the remedy, so no stack trace is printed. */
export class SetupError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'SetupError';
    this.stack = message;
  }
}

export function reportFatalError(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
