import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderAppAs } from '../../../../tests/support/renderApp';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { pressButton } from '../../../../tests/support/userActions';
import type { FarmRecords } from '../../../domain/records/farmRecords';

export const REGISTER_TEXT = `Code,Status,Site,Location
K-1,Deployed,Værøy,Pen 1
K-2,Storage,Frøya,Store A`;

export function createLongRegister(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => `K-${index + 1},Clean,Værøy,Shed`);
  return ['Code,Status,Site,Location', ...rows].join('\n');
}

/** Opens Import from Home, which offers it while the farm has no nets. */
export async function openImport(farm: TestFarm): Promise<FakeServices> {
  const phone = await renderAppAs(farm, 'manager');
  await pressButton('Import a spreadsheet');
  return phone;
}

export async function chooseFile(phone: FakeServices, content: string | Uint8Array) {
  phone.fileGateway.offerFile('nets.csv', content);
  await pressButton('Choose a CSV file');
}

/** Opens Import, picks a file with `text` and accepts its columns. */
export async function openRegister(farm: TestFarm, text: string): Promise<FakeServices> {
  const phone = await openImport(farm);
  await chooseFile(phone, text);
  await pressButton('Continue');
  return phone;
}

export async function confirmImport(): Promise<void> {
  await pressButton(/^Import [\d,]+ nets?$/);
  await pressButton('Confirm import');
}

/** Confirms the preview, and returns the server's records once everything is sent. */
export async function finishImport(farm: TestFarm): Promise<FarmRecords> {
  await confirmImport();
  await screen.findByRole('heading', { name: /nets? imported$/ });
  return farm.pullRecords();
}
