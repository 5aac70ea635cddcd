import type { TestFarm } from './testFarm';
import { getNetEvents } from '../../src/domain/records/queries';
import type { EventType, Net, NetCreatePayload } from '../../src/generated/zod.gen';

export const BLANK_TAG_UID = '04B1B2B3B4B5B6';
export const RANDOM_TAG_UID = '08A1B2C3';

export type TaggedNet = Net & { tagUid: string };

/** Net 7 has the code N-007 and a tag of its own. */
export async function createTaggedNet(
  farm: TestFarm,
  netNumber: number,
  fields: Partial<NetCreatePayload> = {},
): Promise<TaggedNet> {
  const code = `N-${String(netNumber).padStart(3, '0')}`;
  const tagUid = `04${String(netNumber).padStart(12, '0')}`;
  return { ...(await farm.createNet({ code, tagUid, ...fields })), tagUid };
}

/** The server's current record of `net`. */
export async function pullNet(farm: TestFarm, net: Net): Promise<Net | undefined> {
  return (await farm.pullRecords()).nets.get(net.id);
}

export async function pullNetEvents(farm: TestFarm, net: Net, type: EventType) {
  return getNetEvents(await farm.pullRecords(), net.id).filter((event) => event.type === type);
}
