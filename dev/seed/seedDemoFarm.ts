import { randomUUID } from 'node:crypto';

import { addMember, createOrganisation, registerAccount, type ServerAccess } from './accountFlows';
import { ApiCaller, createOperation } from './ApiCaller';
import { createCageNetHistories } from './cageNets';
import { DEMO_LOGINS, DEMO_PASSWORD, getDemoLogin, type DemoLogin } from './demoLogins';
import { createShiftSequences } from './demoShifts';
import { createDemoSite, FIRST_SITE, listSiteOperations, SECOND_SITE } from './demoSites';
import { sendSequences } from './OperationSequence';
import { createOtherNetHistories } from './otherNets';

const SECOND_DIVER: DemoLogin = {
  role: 'diver',
  name: 'Sunniva Aas',
  email: 'sunniva@netloft.example',
};
const SECOND_WORKSHOP: DemoLogin = {
  role: 'workshop',
  name: 'Tomas Petrauskas',
  email: 'tomas@netloft.example',
};

/** Tries every login, since a developer can have changed one password while trying the app. */
async function isSeeded(baseUrl: string): Promise<boolean> {
  for (const { email } of DEMO_LOGINS) {
    const credentials = { email, password: DEMO_PASSWORD };
    const { status } = await new ApiCaller(baseUrl).sendRequest('POST', '/auth/login', credentials);
    if (status !== 401) return true;
  }
  return false;
}

/** Creates the demo farm through the public API, with dates relative to today, unless it exists. */
export async function seedDemoFarm(server: ServerAccess): Promise<void> {
  if (await isSeeded(server.baseUrl)) return;

  const password = DEMO_PASSWORD;
  const managerTokens = await registerAccount(server, { ...getDemoLogin('manager'), password });
  const manager = new ApiCaller(server.baseUrl, managerTokens.accessToken);
  const { id: firstSiteId } = await createOrganisation(manager, {
    name: 'Skarvfjord Salmon',
    siteName: FIRST_SITE.name,
    timeZone: 'Europe/Oslo',
  });

  const callersByMemberId = new Map([[managerTokens.memberId, manager]]);
  const addCrewMember = async (login: DemoLogin) => {
    const { memberId, accessToken } = await addMember(server, manager, { ...login, password });
    callersByMemberId.set(memberId, new ApiCaller(server.baseUrl, accessToken));
    return memberId;
  };
  const firstSite = createDemoSite(firstSiteId, FIRST_SITE, {
    manager: managerTokens.memberId,
    diver: await addCrewMember(getDemoLogin('diver')),
    workshop: await addCrewMember(getDemoLogin('workshop')),
    logistics: await addCrewMember(getDemoLogin('logistics')),
  });
  const secondSite = createDemoSite(randomUUID(), SECOND_SITE, {
    ...firstSite.crew,
    diver: await addCrewMember(SECOND_DIVER),
    workshop: await addCrewMember(SECOND_WORKSHOP),
  });

  const siteOperations = listSiteOperations(firstSite, secondSite);
  await manager.sendOperations(siteOperations.map((input) => createOperation(input)));
  await sendSequences(
    [
      ...createCageNetHistories([firstSite, secondSite]),
      ...createOtherNetHistories(firstSite, secondSite),
      ...createShiftSequences(firstSite, secondSite),
    ],
    callersByMemberId,
  );
}
