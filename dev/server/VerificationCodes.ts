import { randomInt } from 'node:crypto';

const CODE_LENGTH = 8;
const MAX_ATTEMPT_COUNT = 5;

/** Keyed by email address or by invitation id. */
export class VerificationCodes {
  private readonly entries = new Map<string, { code: string; attemptCount: number }>();

  /** Replaces any earlier code for `key`. */
  issueCode(key: string): string {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    this.entries.set(key, { code, attemptCount: 0 });
    return code;
  }

  /** Returns whether `code` is valid for `key`. A wrong code uses one attempt. */
  verifyCode(key: string, code: string): boolean {
    const entry = this.entries.get(key);
    if (!entry || entry.attemptCount === MAX_ATTEMPT_COUNT) return false;
    if (entry.code !== code) entry.attemptCount += 1;
    return entry.code === code;
  }

  deleteCode(key: string): void {
    this.entries.delete(key);
  }
}
