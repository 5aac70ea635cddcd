import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '../../src/services/FileGateway';
import type { SharedFile } from '../fakes/FakeFileGateway';

export async function pickDocument(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    byteCount: asset.size ?? 0,
    readBytes: async () => new Uint8Array(await (await fetch(asset.uri)).arrayBuffer()),
  };
}

/** Stands in for the share sheet: a browser downloads the file, and a phone logs it. */
export function downloadFile({ fileName, mimeType, text }: SharedFile): void {
  if (typeof document === 'undefined') {
    console.log(`Shared ${fileName}:\n${text}`);
    return;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName.replace(/\.pdf$/, '.html');
  link.click();
}
