import { once } from 'node:events';

import { WebSocket } from 'ws';

import { describeOnBothServers } from './contractSuite';
import { updateMember } from '../support/farmMembers';
import { createTestFarm, type TestFarm } from '../support/testFarm';

async function waitForMessage(socket: WebSocket): Promise<unknown> {
  const [message] = (await once(socket, 'message')) as [Buffer];
  return JSON.parse(message.toString());
}

async function waitForCloseCode(socket: WebSocket): Promise<number> {
  const [closeCode] = (await once(socket, 'close')) as [number];
  return closeCode;
}

describeOnBothServers('GET /sync/notifications', (getServer) => {
  let farm: TestFarm;
  let socket: WebSocket;
  beforeEach(async () => {
    farm = await createTestFarm(getServer());
    socket = new WebSocket(`${farm.server.baseUrl.replace('http', 'ws')}/sync/notifications`);
    await once(socket, 'open');
  });
  afterEach(() => socket.terminate());

  function subscribeAsDiver(): Promise<unknown> {
    socket.send(JSON.stringify({ accessToken: farm.members.diver.tokens.accessToken }));
    return waitForMessage(socket);
  }

  it('sends a notification once the token is accepted', async () => {
    expect(await subscribeAsDiver()).toEqual({ type: 'changed' });
  });

  it("announces another member's change", async () => {
    await subscribeAsDiver();

    const [actual] = await Promise.all([waitForMessage(socket), farm.createNet()]);

    expect(actual).toEqual({ type: 'changed' });
  });

  it.each(['{"accessToken":"not-a-token"}', 'not JSON'])(
    'closes with 4401 after %s',
    async (message) => {
      socket.send(message);

      expect(await waitForCloseCode(socket)).toBe(4401);
    },
  );

  it('closes with 4401 when the member is deactivated', async () => {
    await subscribeAsDiver();

    const [actual] = await Promise.all([
      waitForCloseCode(socket),
      updateMember(farm, 'diver', { active: false }),
    ]);

    expect(actual).toBe(4401);
  });
});
