import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { openFromMore, openTab, pressButton } from '../../../../tests/support/userActions';
import { extractBodyText } from '../../../domain/reports/__tests__/reportFixture';

/** Opens the report of the first site for the last 12 months. */
export async function openPreview(): Promise<void> {
  await openFromMore('Reports');
  await pressButton('Preview report');
}

export async function openFirstNet(): Promise<void> {
  await openTab('Nets');
  await pressButton(/^N-001/);
  await screen.findByRole('heading', { name: 'Tests and treatment' });
}

/** Presses Export PDF, and returns the shared file's name and readable text. */
export async function exportPdf({ fileGateway }: FakeServices) {
  await pressButton('Export PDF');
  const { fileName, text } = await waitFor(() => {
    const [file] = fileGateway.sharedFiles;
    if (!file) throw new Error('fileGateway.sharedFiles is empty');
    return file;
  });
  return { fileName, text: extractBodyText(text) };
}
