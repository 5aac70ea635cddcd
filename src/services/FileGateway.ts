export interface PickedFile {
  name: string;
  byteCount: number;
  /** Separate from picking, so that an oversized file is refused without being read. */
  readBytes(): Promise<Uint8Array>;
}

export interface FileGateway {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Renders `html` to an A4 PDF and opens the share sheet. Also resolves when sharing is cancelled. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Writes `text` as UTF-8 and opens the share sheet. Also resolves when sharing is cancelled. */
  shareCsv(fileName: string, text: string): Promise<void>;
}
