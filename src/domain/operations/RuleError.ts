import type { ErrorCode } from '../../generated/zod.gen';

/** An operation broke a rule. `fieldName` is the payload field at fault, where there is one. */
export class RuleError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    readonly fieldName?: string,
  ) {
    super(`operation rejected: errorCode=${errorCode} fieldName=${fieldName ?? 'none'}`);
    this.name = 'RuleError';
  }
}
