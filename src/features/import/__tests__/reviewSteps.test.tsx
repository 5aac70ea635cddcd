import { screen } from '@testing-library/react-native';

import { chooseFile, finishImport, openImport, openRegister, REGISTER_TEXT } from './importActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { startMemoryServer } from '../../../../tests/support/servers';
import { chooseOption, pressButton, typeText } from '../../../../tests/support/userActions';
import { findNetByCode } from '../../../domain/records/queries';

const createFarm = setUpFarmFactory(startMemoryServer);

const AMBIGUOUS_TEXT = 'Code,Status,Site,Location,Purchased\nK-1,Clean,Frøya,Store A,07/08/2025';
const SPARE_TEXT = `${REGISTER_TEXT}\nK-3,Spare,Frøya,Store A`;

describe('columns', () => {
  const text = REGISTER_TEXT.replace('Code', 'Notnummer');

  it('cannot be accepted without a code column', async () => {
    await chooseFile(await openImport(await createFarm()), text);

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('are imported as the manager maps them', async () => {
    await chooseFile(await openImport(await createFarm()), text);

    await pressButton('Notnummer: Not imported');
    await chooseOption('Code');
    await pressButton('Continue');

    expect(await screen.findByText('2 new nets')).toBeOnTheScreen();
  });

  it('can include the first row of a file that has no headings', async () => {
    await chooseFile(await openImport(await createFarm()), 'K-1\nK-2');

    await pressButton('Read it as a net');

    expect(await screen.findByText('K-1 · K-2')).toBeOnTheScreen();
  });
});

describe('questions', () => {
  it('must be answered before the preview', async () => {
    await openRegister(await createFarm(), AMBIGUOUS_TEXT);
    await screen.findByRole('heading', { name: 'Which day is 07/08/2025?' });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('settle the order of day and month', async () => {
    const farm = await createFarm();
    await openRegister(farm, AMBIGUOUS_TEXT);

    await chooseOption(/^8 July 2025/);
    await pressButton('Continue');

    expect(findNetByCode(await finishImport(farm), 'K-1')?.purchaseDate).toBe('2025-07-08');
  });

  it('keep their answers after Back', async () => {
    await openRegister(await createFarm(), AMBIGUOUS_TEXT);
    await chooseOption(/^7 August 2025/);
    await pressButton('Continue');

    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: /^7 August 2025/ })).toBeChecked();
  });

  it('give an unknown status word its meaning', async () => {
    const farm = await createFarm();
    await openRegister(farm, SPARE_TEXT);

    await pressButton(/^“Spare” in 1 row/);
    await chooseOption('Storage');
    await pressButton('Continue');

    expect(findNetByCode(await finishImport(farm), 'K-3')?.status).toBe('storage');
  });

  it('can leave out the rows of an unknown status word', async () => {
    await openRegister(await createFarm(), SPARE_TEXT);

    await pressButton(/^“Spare” in 1 row/);
    await chooseOption('Leave these rows out');
    await pressButton('Continue');

    expect(await screen.findByText('2 new nets')).toBeOnTheScreen();
  });

  it('give a status and a location to a list of codes', async () => {
    const farm = await createFarm();
    await openRegister(farm, 'Code\nK-1');

    await pressButton(/^Status:/);
    await chooseOption('Dirty');
    await pressButton(/^Location:/);
    await chooseOption('Wash bay');
    await pressButton('Continue');

    expect(findNetByCode(await finishImport(farm), 'K-1')).toMatchObject({
      status: 'dirty',
      locationId: farm.locationIds.washingStation,
    });
  });

  it('accept a new site for the rows that name none', async () => {
    await openRegister(await createFarm(), 'Code,Status,Location\nK-1,Clean,Shed');

    await pressButton(/^Site:/);
    await pressButton('New site');
    await typeText('Name', 'Værøy');
    await pressButton('Use this name');
    await screen.findByRole('button', { name: 'Site: Værøy' });
    await pressButton('Continue');

    expect(await screen.findByText('With 1 new site and 1 new location')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('names the cell of an error', async () => {
    await openRegister(await createFarm(), 'Code,Last test\nK-1,31/02/2026');

    expect(await screen.findByText('Row 2, Last test')).toBeOnTheScreen();
    expect(screen.getByText(/^“31\/02\/2026” is not a real date/)).toBeOnTheScreen();
  });

  it('says how to write an ambiguous number', async () => {
    await openRegister(await createFarm(), 'Code;Test result\nK-1;1,250');

    expect(await screen.findByText(/Write it as 1250 or 1\.2500\.$/)).toBeOnTheScreen();
  });

  it('shows the rest of a long list of errors on request', async () => {
    await openRegister(await createFarm(), `Code,Depth${'\n,20'.repeat(6)}`);

    await pressButton('Show all 6: Errors');

    expect(await screen.findByText('Row 7, Code')).toBeOnTheScreen();
  });

  it("lets the manager change a new location's type", async () => {
    const farm = await createFarm();
    await openRegister(farm, 'Code,Status,Site,Location\nK-1,Dirty,Frøya,Quay');

    await pressButton(/^Quay, Warehouse/);
    await chooseOption('Washing station');

    expect([...(await finishImport(farm)).locations.values()]).toContainEqual(
      expect.objectContaining({ name: 'Quay', kind: 'washing_station' }),
    );
  });

  it('writes nothing when it is left unconfirmed', async () => {
    await openRegister(await createFarm(), REGISTER_TEXT);
    await pressButton('Import 2 nets');
    await pressButton('Cancel');

    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'No nets yet' })).toBeOnTheScreen();
  });
});
