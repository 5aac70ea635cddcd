import { decodeUtf8Text } from '../decodeUtf8Text';

it('decodes UTF-8', () => {
  expect(decodeUtf8Text(Buffer.from('Frøya'))).toBe('Frøya');
});

it.each([
  ['Windows-1252', Buffer.from('Frøya', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFCode', 'utf16le')],
  ['UTF-16 with no byte-order mark', Buffer.from('Code', 'utf16le')],
  ['the start of a workbook', Buffer.from('504b030414000600', 'hex')],
])('refuses %s', (_description, bytes) => {
  expect(decodeUtf8Text(bytes)).toBeUndefined();
});
