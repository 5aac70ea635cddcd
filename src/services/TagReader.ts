export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

export type TagSessionEnd = 'completed' | 'cancelled' | 'timeout' | 'failed';

export interface TagSessionOptions {
  /** The instruction in the iOS system sheet. */
  prompt: string;
  /** Whether a system sheet opens again after each tag. A session with no sheet always continues. */
  isContinuous: boolean;
  /** Receives the UID in upper-case hexadecimal, in the same byte order on both platforms. */
  onTag: (tagUid: string) => void;
  /** Called when the session ends by itself, and never after it was stopped. */
  onEnd: (reason: TagSessionEnd) => void;
}

export interface TagReader {
  /** True on iOS, where a modal system sheet covers the app for each read. */
  readonly hasSystemSheet: boolean;
  getAvailability(): Promise<NfcAvailability>;
  /** Opens the system's NFC setting. Only Android reports `disabled`. */
  openSettings(): Promise<void>;
  /** Starts reading, and returns a function that stops the session. */
  startSession(options: TagSessionOptions): () => void;
}
