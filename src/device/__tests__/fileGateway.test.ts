import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileGateway } from '../fileGateway';

// expo-file-system needs no mock here: the Jest preset gives it an in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function readSharedFile() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  if (uri === undefined) throw new Error('shareAsync was not called');
  const file = new File(uri);
  return { name: file.name, text: file.textSync(), mimeType: options?.mimeType };
}

function mockPickedFile(name: string, text: string): void {
  const file = new File(Paths.cache, 'picker-copy');
  file.write(text);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name, uri: file.uri, lastModified: 0 }] });
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(({ html = '' } = {}) => {
    const file = new File(Paths.cache, '6f1c2a9e.pdf');
    file.write(`PDF of ${html}`);
    return Promise.resolve({ uri: file.uri, numberOfPages: 1 });
  });
});

describe('sharePdf', () => {
  it('shares the rendered document under the given name', async () => {
    await fileGateway.sharePdf('Frøya report.pdf', 'March');

    expect(readSharedFile()).toEqual({
      name: 'Frøya report.pdf',
      text: 'PDF of March',
      mimeType: 'application/pdf',
    });
  });

  it('renders A4 with 14 mm margins at normal text size', async () => {
    await fileGateway.sharePdf('report.pdf', 'March');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: 'March',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
    });
  });

  it('replaces an earlier file with the same name', async () => {
    await fileGateway.sharePdf('report.pdf', 'March');
    await fileGateway.sharePdf('report.pdf', 'May');

    expect(readSharedFile().text).toBe('PDF of May');
  });

  it('replaces reserved characters in the name', async () => {
    await fileGateway.sharePdf('North/../South: [2].pdf', 'March');

    expect(readSharedFile().name).toBe('North-..-South- -2-.pdf');
  });

  it('shortens a long name and keeps its extension', async () => {
    await fileGateway.sharePdf(`${'ø'.repeat(200)}.pdf`, 'March');

    expect(readSharedFile().name).toBe(`${'ø'.repeat(80)}.pdf`);
  });
});

describe('shareCsv', () => {
  it('shares the text under the given name', async () => {
    await fileGateway.shareCsv('nets.csv', 'N-1,Frøya');

    expect(readSharedFile()).toEqual({ name: 'nets.csv', text: 'N-1,Frøya', mimeType: 'text/csv' });
  });

  it('replaces an earlier file with the same name', async () => {
    await fileGateway.shareCsv('nets.csv', 'N-1,N-2');
    await fileGateway.shareCsv('nets.csv', 'N-3');

    expect(readSharedFile().text).toBe('N-3');
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileGateway.pickFile()).toBeNull();
  });

  it('offers files of every type', async () => {
    mockPickedFile('register.csv', 'code');

    await fileGateway.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('describes a file whose provider gives no size', async () => {
    mockPickedFile('register.csv', 'code');

    expect(await fileGateway.pickFile()).toMatchObject({ name: 'register.csv', byteCount: 4 });
  });

  it('reads the bytes of the file', async () => {
    mockPickedFile('register.csv', 'ø');
    const file = await fileGateway.pickFile();

    const actual = await file?.readBytes();

    expect(Array.from(actual ?? [])).toEqual([0xc3, 0xb8]);
  });
});
