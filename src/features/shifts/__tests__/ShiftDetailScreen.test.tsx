import { screen, waitFor } from '@testing-library/react-native';

import { demoteManager } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createFarmShift, expectServerShift } from '../../../../tests/support/farmShifts';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  openFromMore,
  openTab,
  pickDateOrTime,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const IN_AT = new Date('2026-06-01T07:00');
const EVENING_SHIFT = { inAt: new Date('2026-06-01T17:00'), outAt: new Date('2026-06-01T20:00') };
const REASON = 'Taken from the boat log';

const createFarm = setUpFarmFactory(startMemoryServer);

let farm: TestFarm;

beforeEach(async () => {
  farm = await createFarm();
});

async function openShiftAs(role: Role) {
  const phone = await renderAppAs(farm, role);
  await openFromMore('Time clock');
  await pressButton(/Mon 1 Jun.*07:00/);
  await screen.findByRole('heading', { name: 'Shift' });
  return phone;
}

async function openCorrectionForm() {
  const phone = await openShiftAs('manager');
  await pressButton('Correct times');
  return phone;
}

async function saveCorrection() {
  await typeText('Reason', REASON);
  await pressButton('Save correction');
}

describe('a finished shift', () => {
  beforeEach(() =>
    createFarmShift(farm, 'diver', { inAt: IN_AT, outAt: new Date('2026-06-01T15:00') }),
  );

  it('cannot be corrected by the crew', async () => {
    await openShiftAs('diver');

    expect(screen.queryByRole('button', { name: 'Correct times' })).toBeNull();
  });

  it('is corrected by a manager, with a reason', async () => {
    await openCorrectionForm();
    await pickDateOrTime('Start time', '06:30');
    await pickDateOrTime('Finish time', '16:00');

    await saveCorrection();

    const expected = {
      inAt: new Date('2026-06-01T06:30').toISOString(),
      outAt: new Date('2026-06-01T16:00').toISOString(),
      correctionReason: REASON,
    };
    await expectServerShift(farm, expected);
  });

  it('shows the original time beside a correction made with no connection', async () => {
    const phone = await openCorrectionForm();
    phone.network.setOffline(true);
    await pickDateOrTime('Finish time', '16:00');

    await saveCorrection();

    expect(await screen.findByText('1 Jun 2026, 16:00')).toBeVisible();
    expect(screen.getByText('1 Jun 2026, 15:00')).toBeVisible();
  });

  it('needs a reason for a correction', async () => {
    await openCorrectionForm();

    await pressButton('Save correction');

    expect(await screen.findByText('Say why the times are being changed.')).toBeVisible();
  });

  it('cannot be corrected to finish before it starts', async () => {
    await openCorrectionForm();
    await pickDateOrTime('Start time', '18:00');

    await saveCorrection();

    expect(await screen.findByText('The finish cannot be before the start.')).toBeVisible();
  });

  it("clears the finish's error once the start is moved before it", async () => {
    await openCorrectionForm();
    await pickDateOrTime('Start time', '18:00');
    await saveCorrection();
    await screen.findByText(/^The finish cannot/);

    await pickDateOrTime('Start time', '08:00');

    await waitFor(() => expect(screen.queryByText(/^The finish cannot/)).toBeNull());
  });

  it("cannot be corrected to overlap the member's other shift", async () => {
    await createFarmShift(farm, 'diver', EVENING_SHIFT);
    await openCorrectionForm();
    await pickDateOrTime('Finish time', '18:00');

    await saveCorrection();

    expect(
      await screen.findByText('These times overlap another shift: Mon 1 Jun · 17:00 – 20:00.'),
    ).toBeVisible();
  });

  it("can be corrected to overlap another member's shift", async () => {
    await createFarmShift(farm, 'workshop', EVENING_SHIFT);
    await openCorrectionForm();
    await pickDateOrTime('Finish time', '18:00');

    await saveCorrection();

    expect(await screen.findByText('1 Jun 2026, 18:00')).toBeVisible();
  });

  it('is replaced by a message when the manager who is reading it is demoted', async () => {
    await openShiftAs('manager');

    await demoteManager(farm);

    expect(await screen.findByText('Shift not found')).toBeVisible();
  });
});

describe('a shift with a missed clock-out', () => {
  beforeEach(async () => {
    await createFarmShift(farm, 'diver', { inAt: IN_AT });
    await openCorrectionForm();
  });

  it('stays open when only its start is corrected', async () => {
    await openTab('Still on shift');
    await pickDateOrTime('Start time', '06:30');

    await saveCorrection();

    await screen.findByText('Corrected');
    expect(screen.getByText('On shift')).toBeVisible();
  });

  it('is ended by a correction that sets its finish', async () => {
    await pickDateOrTime('Finish time', '14:15');

    await saveCorrection();

    const outAt = new Date('2026-06-01T14:15').toISOString();
    await expectServerShift(farm, { outAt });
  });
});
