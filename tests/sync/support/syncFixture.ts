import { setUpAppFactory } from './TestApp';
import {
  createEventDraft,
  createQuickActionDraft,
  type OperationDraft,
} from '../../../src/domain/operations/drafts';
import { getNetEvents } from '../../../src/domain/records/queries';
import type { NetCreatePayload, Role } from '../../../src/generated/zod.gen';
import { setUpFarmFactory } from '../../support/farmFixture';
import { updateMember } from '../../support/farmMembers';
import type { TestServer } from '../../support/servers';

function createDrafts(netId: string) {
  return {
    wash: createQuickActionDraft(netId, 'wash'),
    deploy: createQuickActionDraft(netId, 'deploy'),
    recover: createQuickActionDraft(netId, 'recover'),
    scan: createEventDraft({ netId, type: 'scan' }),
    failedTest: createEventDraft({ netId, type: 'strength_test', breakingStrengthKg: 45.5 }),
    rename: { op: 'net.update', payload: { id: netId, name: 'Smolt net' } },
    archive: { op: 'net.archive', payload: { id: netId } },
  } satisfies Record<string, OperationDraft>;
}

/** Returns a function that creates a farm with one net, and opens the app as a member of it. */
export function setUpSyncFixture<Server extends TestServer>(startServer: () => Promise<Server>) {
  const createFarm = setUpFarmFactory(startServer);
  const openApp = setUpAppFactory();

  return async (role: Role, netFields: Partial<NetCreatePayload> = {}) => {
    const farm = await createFarm();
    const { id: netId } = await farm.createNet({ minimumStrengthKg: 60, ...netFields });
    return {
      farm,
      netId,
      app: await openApp(farm, role),
      drafts: createDrafts(netId),
      pullNet: async () => (await farm.pullRecords()).nets.get(netId),
      pullEvents: async () => getNetEvents(await farm.pullRecords(), netId),
      /** Another phone's change, which raises the net's version and makes no other work invalid. */
      editNetElsewhere: () =>
        farm.sendOperations('manager', [{ op: 'net.update', payload: { id: netId, meshMm: 22 } }]),
      changeRole: (newRole: Role) => updateMember(farm, role, { role: newRole }),
    };
  };
}
