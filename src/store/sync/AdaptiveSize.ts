/** A request size that shrinks on failure, so a slow link or one bad operation blocks nothing else. */
export class AdaptiveSize {
  value: number;

  constructor(private readonly maximum: number) {
    this.value = maximum;
  }

  recordSuccess(): void {
    this.value = Math.min(this.value * 2, this.maximum);
  }

  recordFailure(attemptedSize: number): void {
    this.value = Math.ceil(attemptedSize / 2);
  }

  restoreMaximum(): void {
    this.value = this.maximum;
  }
}
