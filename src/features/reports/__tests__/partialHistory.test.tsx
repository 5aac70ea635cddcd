import { screen } from '@testing-library/react-native';

import { openFirstNet, openPreview } from './reportActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs, restartApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

/** Restarts the app offline. The read of its one stored inspection waits for `finishRead`. */
async function restartWithDelayedHistory() {
  const farm = await createFarm();
  const { id: netId } = await farm.createNet();
  const eventId = await farm.createEvent('diver', { netId, type: 'inspection' });
  const phone = await renderAppAs(farm, 'manager');
  phone.network.setOffline(true);

  let finishRead: (result: { isReadable: boolean }) => void = () => undefined;
  const readResult = new Promise<{ isReadable: boolean }>((resolve) => {
    finishRead = resolve;
  });
  const getItem = phone.storage.getItem.bind(phone.storage);
  phone.storage.getItem = async (key) => {
    const value = await getItem(key);
    if (!value?.includes(eventId)) return value;
    return (await readResult).isReadable ? value : null;
  };
  await restartApp(phone);
  return { finishRead };
}

it('shows no report until the history has loaded', async () => {
  const { finishRead } = await restartWithDelayedHistory();
  await openPreview();
  expect(await screen.findByRole('progressbar', { name: 'Loading history…' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();

  finishRead({ isReadable: true });

  expect(await screen.findByLabelText('Inspections: 1')).toBeOnTheScreen();
});

it('asks for a connection when the stored history is unreadable', async () => {
  const { finishRead } = await restartWithDelayedHistory();
  await openPreview();

  finishRead({ isReadable: false });

  expect(
    await screen.findByText(/^This phone has to download the history again/),
  ).toBeOnTheScreen();
});

it('exports no service record until the history has loaded', async () => {
  await restartWithDelayedHistory();
  await openFirstNet();

  await pressButton(/^Service record/);

  expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeDisabled();
});
