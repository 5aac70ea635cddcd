import { millisecondsInHour } from 'date-fns/constants';

import { ApiCaller } from '../../dev/seed/ApiCaller';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/seed/demoLogins';
import { seedDemoFarm } from '../../dev/seed/seedDemoFarm';
import { getDayNumber, hasFlag } from '../../src/domain/dueDates';
import { zNetStatus, zTokens, type Records } from '../../src/generated/zod.gen';
import { describeOnBothServers } from '../contract/contractSuite';

describeOnBothServers('the demo farm', (getServer) => {
  let records: Records;
  let todayNumber: number;

  async function pullRecords(email = 'manager@netloft.example'): Promise<Records> {
    const { baseUrl } = getServer();
    const credentials = { email, password: DEMO_PASSWORD };
    const tokens = await new ApiCaller(baseUrl).callRoute('POST', '/auth/login', credentials);
    return (await new ApiCaller(baseUrl, zTokens.parse(tokens).accessToken).pullPage()).records;
  }

  beforeAll(async () => {
    await seedDemoFarm(getServer());
    todayNumber = getDayNumber(new Date());
    records = await pullRecords();
  });

  it.each(DEMO_LOGINS)('has a login for the $role role', async (login) => {
    expect((await pullRecords(login.email)).members).toContainEqual(expect.objectContaining(login));
  });

  it('has nets in every status', () => {
    expect(new Set(records.nets.map(({ status }) => status))).toEqual(new Set(zNetStatus.options));
  });

  it('has N-001 clean, tagged and alone at its cage', () => {
    const net = records.nets.find(({ code }) => code === 'N-001');

    expect(net).toMatchObject({ status: 'clean', testPassed: true, tagUid: '047C5234F78ED7' });
    expect(records.locations.find(({ id }) => id === net?.locationId)?.kind).toBe('cage');
    expect(records.nets.filter(({ locationId }) => locationId === net?.locationId)).toEqual([net]);
  });

  it.each([
    ['failed', ['N-007', 'N-008', 'N-024']],
    ['overdue', ['N-013', 'N-016', 'N-031']],
    ['due_soon', ['N-012', 'N-023', 'N-029', 'N-038', 'N-039']],
  ] as const)('flags as %s the nets that dev/README.md names', (flag, expected) => {
    const flaggedNets = records.nets.filter((net) => hasFlag(net, flag, todayNumber));

    expect(flaggedNets.map(({ code }) => code).sort()).toEqual(expected);
  });

  it('has one voided event, and none that was not applied', () => {
    const actual = records.events.filter((event) => event.voidedAt ?? event.isHistoryOnly);

    expect(actual).toMatchObject([{ voidReason: 'Decimal point in the wrong place' }]);
  });

  it('has open, started and done tasks', () => {
    const actual = new Set(records.tasks.map(({ status }) => status));

    expect(actual).toEqual(new Set(['open', 'in_progress', 'done']));
  });

  it('has one shift with no location', () => {
    expect(records.shifts.filter(({ inLat }) => inLat === undefined)).toHaveLength(1);
  });

  it('has one shift of more than 16 hours', () => {
    const actual = records.shifts.filter(
      ({ inAt, outAt = inAt }) => Date.parse(outAt) - Date.parse(inAt) > 16 * millisecondsInHour,
    );

    expect(actual).toHaveLength(1);
  });

  it('is left alone by a second run', async () => {
    await seedDemoFarm(getServer());

    expect(await pullRecords()).toEqual(records);
  });
});
