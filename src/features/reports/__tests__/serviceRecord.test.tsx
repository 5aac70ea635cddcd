import { screen, waitFor } from '@testing-library/react-native';

import { exportPdf, openFirstNet } from './reportActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openWashedNetAs(role: Role) {
  const farm = await createFarm();
  const { id: netId } = await farm.createNet();
  await farm.createEvent('workshop', { netId, type: 'wash', at: '2021-03-01T10:00:00Z' });
  const phone = await renderAppAs(farm, role);
  await openFirstNet();
  return { farm, netId, phone };
}

it("exports the net's history from its profile", async () => {
  const { phone } = await openWashedNetAs('manager');
  await pressButton(/^Service record/);

  const { fileName, text } = await exportPdf(phone);

  expect(fileName).toMatch(/^Service record N-001 \d{4}-\d\d-\d\d\.pdf$/);
  expect(text).toContain('Washed Wenche Berg');
});

it('exports the record of an archived net', async () => {
  const { farm, netId, phone } = await openWashedNetAs('manager');
  await farm.sendOperations('manager', [{ op: 'net.archive', payload: { id: netId } }]);
  await waitFor(() => expect(screen.queryAllByText('Archive net').length).toBe(0));
  await pressButton(/^Service record/);

  const { text } = await exportPdf(phone);

  expect(text).toContain('Current condition Archived');
});

it('is not offered to the crew', async () => {
  await openWashedNetAs('workshop');

  expect(screen.queryByRole('button', { name: /^Service record/ })).toBeNull();
});
