import { describeRegisterError } from './describeRegisterError';
import { decodeUtf8Text } from '../../domain/import/decodeUtf8Text';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from '../../domain/import/fileLimits';
import { parseNetRegister, type NetRegister } from '../../domain/import/parseNetRegister';
import type { PickedFile } from '../../services/FileGateway';

export interface RegisterFile {
  name: string;
  text: string;
  /** As read before the manager has changed or answered anything. */
  register: NetRegister;
}

export interface RefusedFile {
  name: string;
  errorMessage: string;
}

const TOO_LARGE_MESSAGE = `This file is over ${MAX_FILE_MEGABYTES} MB. Save only the sheet with your nets as “CSV UTF-8”, or split it into smaller files.`;
const NOT_UTF8_MESSAGE =
  'This is a workbook, or text in another encoding. Open it in your spreadsheet, choose Save As, and pick the type “CSV UTF-8”.';

export async function readRegisterFile(
  file: PickedFile,
  now: Date,
): Promise<RegisterFile | RefusedFile> {
  const { name } = file;
  if (file.byteCount > MAX_FILE_BYTE_COUNT) return { name, errorMessage: TOO_LARGE_MESSAGE };
  const text = decodeUtf8Text(await file.readBytes());
  if (text === undefined) return { name, errorMessage: NOT_UTF8_MESSAGE };

  const register = parseNetRegister(text, { now });
  const fileError = register.columns.length === 0 ? register.errors[0] : undefined;
  return fileError
    ? { name, errorMessage: describeRegisterError(fileError) }
    : { name, text, register };
}
