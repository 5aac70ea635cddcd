import type {
  NfcAvailability,
  TagReader,
  TagSessionEnd,
  TagSessionOptions,
} from '../../src/services/TagReader';

export class FakeTagReader implements TagReader {
  hasSystemSheet = false;
  availability: NfcAvailability = 'available';
  private session: TagSessionOptions | undefined;

  get isReading(): boolean {
    return this.session !== undefined;
  }

  getAvailability(): Promise<NfcAvailability> {
    return Promise.resolve(this.availability);
  }

  /** Stands for a user who turns NFC on. */
  openSettings(): Promise<void> {
    this.availability = 'available';
    return Promise.resolve();
  }

  startSession(options: TagSessionOptions): () => void {
    this.session = options;
    return () => {
      if (this.session === options) this.session = undefined;
    };
  }

  /** Ignored while no screen is reading, as on a phone. */
  presentTag(tagUid: string): void {
    const { session } = this;
    if (!session || this.availability !== 'available') return;
    session.onTag(tagUid);
    const isSingleRead = this.hasSystemSheet && !session.isContinuous;
    if (isSingleRead && this.session === session) this.endSession('completed');
  }

  endSession(reason: TagSessionEnd): void {
    const { session } = this;
    this.session = undefined;
    session?.onEnd(reason);
  }
}
