import { screen } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import {
  archiveFarmNet,
  createProfileOpener,
  waitForServerNet,
} from '../../../../tests/support/netActions';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';
import type { Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);
const openProfile = createProfileOpener(createFarm);

const TAG_UID = '04A1B2C3D4E5F6';

/** The net is then at version 3: created, tagged and archived. */
async function openArchivedProfile(role: Role) {
  const { farm, net } = await openProfile(role, { tagUid: TAG_UID });
  await archiveFarmNet(farm, net);
  await screen.findByRole('alert', { name: 'Archived' });
  return farm;
}

it.each([
  { button: 'Link to existing net', tagUid: undefined, heading: /^(Link|Replace) tag/ },
  { button: 'Replace tag', tagUid: TAG_UID, heading: /^(Link|Replace) tag/ },
  { button: 'Create task', tagUid: undefined, heading: /^New task/ },
  { button: 'Service record', tagUid: undefined, heading: /service record/i },
])('opens $button', async ({ button, tagUid, heading }) => {
  await openProfile('manager', { tagUid });

  await pressButton(button);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

it("hides the manager's actions from crew", async () => {
  await openProfile('workshop');

  expect(
    screen.queryAllByRole('button', { name: /^(Edit|Link|Create task|Service record|Archive)/ }),
  ).toEqual([]);
});

it('unlinks the tag after a confirmation', async () => {
  const { farm } = await openProfile('manager', { tagUid: TAG_UID });

  await pressButton('Unlink tag');
  await pressButton('Unlink');

  expect(await waitForServerNet(farm, 3)).not.toHaveProperty('tagUid');
});

it('archives a net after saying that its tasks are cancelled', async () => {
  const { farm } = await openProfile('manager');

  await pressButton('Archive net');
  await screen.findByText(/open tasks are cancelled/);
  await pressButton('Archive');

  expect(await waitForServerNet(farm, 2)).toMatchObject({ archived: true });
});

it('refuses to archive a deployed net', async () => {
  await openProfile('manager', { status: 'deployed' });

  await pressButton('Archive net');

  expect(await screen.findByText('This net is deployed. Recover it first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Archive' })).toBeDisabled();
});

describe('an archived net', () => {
  it('offers crew nothing but Back', async () => {
    await openArchivedProfile('diver');

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });

  it('cannot be changed by a manager', async () => {
    await openArchivedProfile('manager');

    const name = /^(Edit|Deploy|Store|Log event|Create task|Replace tag|Archive net)/;
    expect(screen.queryAllByRole('button', { name })).toEqual([]);
  });

  it('can have its tag unlinked', async () => {
    const farm = await openArchivedProfile('manager');

    await pressButton('Unlink tag');
    await pressButton('Unlink');

    expect(await waitForServerNet(farm, 4)).not.toHaveProperty('tagUid');
  });

  it('can be restored', async () => {
    const farm = await openArchivedProfile('manager');

    await pressButton('Restore net');
    await pressButton('Restore');

    expect(await waitForServerNet(farm, 4)).toMatchObject({ archived: false });
  });
});
