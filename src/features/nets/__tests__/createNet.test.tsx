import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import {
  openNetListAs,
  pickOption,
  readStoredOperations,
  waitForServerNet,
} from '../../../../tests/support/netActions';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  openTab,
  pickDateOrTime,
  presentTag,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';
import { toCalendarDate } from '../../../domain/calendarDates';

const createFarm = setUpFarmFactory(startMemoryServer);

async function fillRequiredFields() {
  await typeText('Code', 'N-001');
  await pickOption('Location', 'Cage 1');
}

async function openFilledForm(farm: TestFarm) {
  const phone = await openNetListAs(farm, 'manager');
  await pressButton('Add net');
  await fillRequiredFields();
  return phone;
}

it('creates a net from only a code and a location', async () => {
  const farm = await createFarm();
  await openFilledForm(farm);

  await pressButton('Save net');

  expect(await waitForServerNet(farm, 1)).toMatchObject({
    status: 'clean',
    locationId: farm.locationIds.cage,
    testIntervalDays: 365,
    treatmentIntervalDays: 180,
    minimumStrengthKg: 0,
  });
});

it("replaces the form with the new net's profile", async () => {
  await openFilledForm(await createFarm());

  await pressButton('Save net');

  expect(await screen.findByRole('heading', { name: 'N-001' })).toBeOnTheScreen();
});

it('stores every field', async () => {
  const farm = await createFarm();
  await openFilledForm(farm);
  await typeText('Name (optional)', 'Smolt 120');
  await pickOption('Status', 'Deployed');
  await pressButton('Tests and treatment');
  await typeText('Minimum strength', '60');
  await typeText('Test interval', '200');
  await typeText('Treatment interval', '90');
  await pressButton('Size and material');
  await typeText('Material', 'Nylon');
  await typeText('Mesh size', '22,5');
  await typeText('Circumference', '120');
  await typeText('Depth', '15');
  await pressButton('Earlier work');
  await pickDateOrTime('Last test', '2024-03-15');
  await typeText('Test result', '72');
  await pickDateOrTime('Last treatment', '2024-04-02');
  await pressButton('Origin and note');
  await typeText('Manufacturer', 'Nordvev');
  await typeText('Supplier', 'Kystutstyr');
  await typeText('Serial number', 'NV-1');
  await pickDateOrTime('Purchase date', '2024-01-31');
  await typeText('Note', 'Spare');

  await pressButton('Save net');

  expect(await waitForServerNet(farm, 1)).toMatchObject({
    name: 'Smolt 120',
    status: 'deployed',
    minimumStrengthKg: 60,
    testIntervalDays: 200,
    treatmentIntervalDays: 90,
    material: 'Nylon',
    meshMm: 22.5,
    circumferenceM: 120,
    depthM: 15,
    initialTestAt: new Date(2024, 2, 15, 12).toISOString(),
    initialTestResultKg: 72,
    initialTreatmentAt: new Date(2024, 3, 2, 12).toISOString(),
    manufacturer: 'Nordvev',
    supplier: 'Kystutstyr',
    serialNumber: 'NV-1',
    purchaseDate: '2024-01-31',
    note: 'Spare',
  });
});

it('stores a "Not required" interval as null', async () => {
  const farm = await createFarm();
  await openFilledForm(farm);
  await pressButton('Tests and treatment');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Treatment interval: Not required' }));
  await pressButton('Save net');

  expect(await waitForServerNet(farm, 1)).toMatchObject({ treatmentIntervalDays: null });
});

it('creates a location without leaving the form', async () => {
  const farm = await createFarm();
  await openFilledForm(farm);

  await pressButton(/^Location:/);
  await pressButton('New location');
  await typeText('Location name', 'Cage 9');
  await pressButton('Save location');
  await screen.findByRole('button', { name: 'Location: Cage 9' });
  await pressButton('Save net');

  expect(await screen.findByText('Cage 9 · Frøya')).toBeOnTheScreen();
});

it('offers only a warehouse as the new location of a stored net', async () => {
  await openFilledForm(await createFarm());
  await pickOption('Status', 'Storage');
  await pressButton(/^Location:/);

  await pressButton('New location');

  await screen.findByLabelText('Location name');
  expect(screen.getByRole('radio')).toHaveAccessibleName('Warehouse');
});

it('asks for a new location when the status rules out the chosen one', async () => {
  await openFilledForm(await createFarm());

  await pickOption('Status', 'Storage');
  await pressButton('Save net');

  expect(await screen.findByText('Choose where the net is.')).toBeOnTheScreen();
});

it('links the scanned tag to the net that it registers', async () => {
  const farm = await createFarm();
  const phone = await renderAppAs(farm, 'manager');
  await openTab('Scan');
  await presentTag(phone, '04A1B2C3D4E5F6');
  await pressButton(/^Register to new net/);
  await screen.findByText(/The tag you scanned will be linked/);
  await fillRequiredFields();

  await pressButton('Save net');

  expect(await waitForServerNet(farm, 2)).toMatchObject({ tagUid: '04A1B2C3D4E5F6' });
});

it.each([
  { label: 'Code', text: '  ', expected: "Enter the net's code." },
  { label: 'Code', text: 'N'.repeat(41), expected: 'Use at most 40 characters.' },
  { label: 'Code', text: ' n-002 ', expected: /^Another net already has this code/ },
  { label: 'Minimum strength', text: 'strong', expected: 'Enter a number.' },
  { label: 'Test interval', text: '0', expected: 'Enter 1 or more.' },
  { label: 'Test interval', text: '1.5', expected: 'Enter a whole number.' },
  { label: 'Test interval', text: '', expected: /^Enter the number of days/ },
])('refuses "$text" as $label, and stores nothing', async ({ label, text, expected }) => {
  const farm = await createFarm();
  await farm.createNet({ code: 'N-002' });
  const phone = await openFilledForm(farm);
  phone.network.setOffline(true);
  await pressButton('Tests and treatment');

  await typeText(label, text);
  await pressButton('Save net');

  expect(await screen.findByRole('alert', { name: expected })).toBeOnTheScreen();
  expect(await readStoredOperations(phone, farm.members.manager.id)).toEqual([]);
});

it('expands a collapsed section that has an error', async () => {
  await openFilledForm(await createFarm());
  await pressButton('Size and material');
  await typeText('Depth', '900');
  await pressButton('Size and material');

  await pressButton('Save net');

  expect(await screen.findByText('Enter 500 or less.')).toBeOnTheScreen();
});

it('does not offer a future day for earlier work', async () => {
  await openFilledForm(await createFarm());
  await pressButton('Earlier work');
  await pressButton(/^Last test:/);

  await typeText('YYYY-MM-DD', toCalendarDate(addDays(new Date(), 2)));

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('keeps the input when the disk is full', async () => {
  const phone = await openFilledForm(await createFarm());
  phone.storage.isFull = true;

  await pressButton('Save net');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('N-001');
});

it('asks before discarding the input', async () => {
  await openFilledForm(await createFarm());

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
