import Papa from 'papaparse';

import { parseNetRegister, type NetRegister, type RegisterOptions } from '../parseNetRegister';

/** Parses a register with codes and one other column, whose first cell is in row 2. */
export function parseColumn(heading: string, cells: string[], options?: RegisterOptions) {
  const rows = cells.map((cell, index) => [`K-${index + 1}`, cell]);
  return parseNetRegister(Papa.unparse([['Code', heading], ...rows]), options);
}

export function listErrorCodes({ errors }: Pick<NetRegister, 'errors'>): string[] {
  return errors.map(({ errorCode }) => errorCode);
}

export function listNetCodes({ nets }: NetRegister): string[] {
  return nets.map(({ code }) => code);
}

export function getLocalNoon(date: string): string {
  return new Date(`${date}T12:00:00`).toISOString();
}
