import type { DemoSite } from './demoSites';
import { NetHistory } from './NetHistory';

/** Bird nets stay above the water: they are never coated, and share a cage with its fish net. */
function createBirdNet(code: string, site: DemoSite, cageIndex: number): NetHistory {
  const history = new NetHistory(code, site);
  const purchaseDaysAgo = history.random.getInteger(380, 460);
  history.addRegistration(purchaseDaysAgo, {
    name: 'Bird net',
    material: 'Polyethylene',
    meshMm: 100,
    circumferenceM: 160,
    minimumStrengthKg: 30,
    treatmentIntervalDays: null,
  });
  history.addEvent('diver', history.getTimestamp(purchaseDaysAgo - 12), {
    type: 'status_change',
    statusAction: 'deploy',
    toLocationId: site.cageIds[cageIndex],
  });
  history.addEvent('workshop', history.getTimestamp(purchaseDaysAgo - 330), {
    type: 'strength_test',
    breakingStrengthKg: history.random.getInteger(38, 46),
  });
  return history;
}

function createUntestedNet(code: string, site: DemoSite): NetHistory {
  const history = new NetHistory(code, site);
  const purchaseDaysAgo = history.random.getInteger(6, 20);
  history.addRegistration(purchaseDaysAgo, {
    name: 'Grower 160 spare',
    status: 'storage',
    material: 'Knotless nylon',
    meshMm: 22.5,
    circumferenceM: 160,
    depthM: 25,
    minimumStrengthKg: 76,
    initialTreatmentAt: history.getTimestamp(purchaseDaysAgo),
    note: 'Delivered without a test certificate.',
  });
  return history;
}

function createArchivedNet(code: string, site: DemoSite, destination: DemoSite): NetHistory {
  const history = new NetHistory(code, site);
  history.addRegistration(2100, {
    name: 'Smolt 90',
    status: 'storage',
    material: 'Knotless nylon',
    meshMm: 15.5,
    circumferenceM: 90,
    depthM: 12,
    minimumStrengthKg: 46,
    note: 'Retired with the last 90 m cage.',
  });
  const test = { type: 'strength_test', breakingStrengthKg: 49 } as const;
  history.addEvent('workshop', history.getTimestamp(410), test);
  const move = { type: 'move', toLocationId: destination.warehouseId } as const;
  history.addEvent('logistics', history.getTimestamp(212), { ...move, note: 'For recycling' });
  history.addOperation(site.crew.manager, history.getTimestamp(205), {
    op: 'net.archive',
    payload: { id: history.netId },
  });
  return history;
}

/** The nets that follow no service cycle. */
export function createOtherNetHistories(firstSite: DemoSite, secondSite: DemoSite): NetHistory[] {
  return [
    createBirdNet('N-033', firstSite, 1),
    createBirdNet('N-034', firstSite, 2),
    createBirdNet('N-035', firstSite, 4),
    createBirdNet('N-036', secondSite, 0),
    createBirdNet('N-037', secondSite, 1),
    createUntestedNet('N-038', firstSite),
    createUntestedNet('N-039', secondSite),
    createArchivedNet('N-040', secondSite, firstSite),
  ];
}
