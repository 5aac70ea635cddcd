import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { exportPdf, openPreview } from './reportActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  chooseOption,
  openFromMore,
  openTab,
  pickDateOrTime,
  pressButton,
} from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

let farm: TestFarm;
let netId: string;

beforeEach(async () => {
  farm = await createFarm();
  netId = (await farm.createNet({ minimumStrengthKg: 60, manufacturer: 'Nordvev' })).id;
});

describe('the form', () => {
  it('reports on the chosen dates, and names the file after them', async () => {
    const phone = await renderAppAs(farm, 'manager');
    await openFromMore('Reports');
    await pickDateOrTime('From', '2025-03-01');
    await pickDateOrTime('To', '2025-03-31');
    await pressButton('Preview report');

    const { fileName } = await exportPdf(phone);

    expect(fileName).toBe('Integrity report Frøya 2025-03-01 to 2025-03-31.pdf');
  });

  it('refuses a period that ends in the future', async () => {
    await renderAppAs(farm, 'manager');
    await openFromMore('Reports');

    await pickDateOrTime('To', '2099-01-01');

    expect(await screen.findByText('Choose a period that ends today or earlier.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Preview report' })).toBeDisabled();
  });

  it('preselects the first site that has nets', async () => {
    const payload = { id: randomUUID(), name: 'Aukra' };
    await farm.sendOperations('manager', [{ op: 'site.create', payload }]);
    await renderAppAs(farm, 'manager');

    await openFromMore('Reports');

    expect(await screen.findByRole('button', { name: 'Site: Frøya' })).toBeOnTheScreen();
  });

  it('offers no export for a site without nets', async () => {
    const payload = { id: randomUUID(), name: 'Hitra' };
    await farm.sendOperations('manager', [{ op: 'site.create', payload }]);
    await renderAppAs(farm, 'manager');
    await openFromMore('Reports');

    await pressButton(/^Site:/);
    await chooseOption('Hitra');
    await pressButton('Preview report');

    expect(await screen.findByText('No nets to report')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  });
});

describe('the preview', () => {
  it('opens on the counts and the exceptions', async () => {
    await farm.createEvent('workshop', { netId, type: 'strength_test', breakingStrengthKg: 45 });
    await renderAppAs(farm, 'manager');

    await openPreview();

    expect(await screen.findByLabelText('Failed test: 1')).toBeOnTheScreen();
    expect(await screen.findByText(/45 kg, minimum 60 kg · Failed$/)).toBeOnTheScreen();
  });

  it("shows a net's origin", async () => {
    await renderAppAs(farm, 'manager');
    await openPreview();

    await openTab('Nets');

    expect(await screen.findByLabelText('Manufacturer: Nordvev')).toBeOnTheScreen();
  });

  it("lists today's repair in a report from today to today", async () => {
    await farm.createEvent('workshop', { netId, type: 'repair', repairNote: 'Patched the base' });
    await renderAppAs(farm, 'manager');
    await openFromMore('Reports');
    await pressButton('Today');
    await pressButton('Preview report');

    await openTab('Work');

    expect(await screen.findByText('Patched the base')).toBeOnTheScreen();
  });

  it('shows why an entry was voided', async () => {
    const id = await farm.createEvent('diver', { netId, type: 'inspection' });
    const payload = { id, voidReason: 'Wrong net' };
    await farm.sendOperations('manager', [{ op: 'event.void', payload }]);
    await renderAppAs(farm, 'manager');
    await openPreview();

    await openTab('Voided');

    expect(await screen.findByText(/^Voided by Maren Holm.*Wrong net$/)).toBeOnTheScreen();
  });
});

describe('the export', () => {
  it('works offline, and states the pending count', async () => {
    const phone = await renderAppAs(farm, 'manager');
    phone.network.setOffline(true);
    await pressButton(/^Clock in/);
    await screen.findByText('Pending 1');
    await openPreview();

    const { text } = await exportPdf(phone);

    expect(text).toContain('Pending sync 1 change, included');
  });

  it('shares one file after a double tap', async () => {
    const phone = await renderAppAs(farm, 'manager');
    await openPreview();
    const button = await screen.findByRole('button', { name: 'Export PDF' });

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled());
    expect(phone.fileGateway.sharedFiles).toHaveLength(1);
  });

  it('reports a failure until a second attempt succeeds', async () => {
    const phone = await renderAppAs(farm, 'manager');
    jest.spyOn(phone.fileGateway, 'sharePdf').mockRejectedValueOnce(new Error('print failed'));
    await openPreview();

    await pressButton('Export PDF');
    expect(await screen.findByText('The PDF was not exported')).toBeOnTheScreen();
    await exportPdf(phone);

    expect(screen.queryByText('The PDF was not exported')).toBeNull();
  });
});
