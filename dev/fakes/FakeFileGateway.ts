import { ListenerSet } from './ListenerSet';
import type { FileGateway, PickedFile } from '../../src/services/FileGateway';

export interface SharedFile {
  fileName: string;
  /** A PDF is kept as the HTML that the phone would render. */
  mimeType: 'text/html' | 'text/csv';
  text: string;
}

export class FakeFileGateway implements FileGateway {
  readonly sharedFiles: SharedFile[] = [];
  private readonly listeners = new ListenerSet<[SharedFile]>();

  readonly onShare = this.listeners.addListener;

  /** Cancels until it is replaced, or until `offerFile` is called. */
  pickFile = (): Promise<PickedFile | null> => Promise.resolve(null);

  /** Makes the picker return this file. */
  offerFile(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const readBytes = () => Promise.resolve(bytes);
    this.pickFile = () => Promise.resolve({ name, byteCount: bytes.length, readBytes });
  }

  sharePdf(fileName: string, html: string): Promise<void> {
    return this.shareFile({ fileName, mimeType: 'text/html', text: html });
  }

  shareCsv(fileName: string, text: string): Promise<void> {
    return this.shareFile({ fileName, mimeType: 'text/csv', text });
  }

  private shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    this.listeners.notifyListeners(file);
    return Promise.resolve();
  }
}
