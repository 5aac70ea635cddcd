import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileGateway } from '../services/FileGateway';

// 14 mm. Only iOS reads `margins`; Android takes them from the document's @page rule.
const MARGIN_POINTS = 40;

const A4_PAGE: FilePrintOptions = {
  width: 595,
  height: 842,
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Otherwise Android's web view scales the text by the phone's font size.
  textZoom: 100,
};

// File names contain site names, which can hold characters that a path or a file URI cannot.
const RESERVED_CHARACTERS = /["*/:<>?[\\\]^|]+/g;
// At three bytes a character, this stays within the file systems' limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 80;

/** The file stays after sharing, because the receiving app can read it after the sheet closes. */
function getCacheFile(fileName: string): File {
  const { name, ext } = Paths.parse(fileName.replace(RESERVED_CHARACTERS, '-'));
  return new File(Paths.cache, name.slice(0, MAX_BASE_NAME_LENGTH) + ext);
}

export const fileGateway: FileGateway = {
  async pickFile() {
    // Android's providers give CSV files several MIME types, and grey out those not requested.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // The size comes from the copy, because a cloud provider can omit `asset.size`.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ ...A4_PAGE, html });
    const file = getCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async shareCsv(fileName, text) {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },
};
