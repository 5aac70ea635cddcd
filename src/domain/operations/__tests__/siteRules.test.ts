import { expectRuleError, RuleFixture, UNUSED_ID } from './RuleFixture';
import { TEST_IDS } from '../../../../tests/support/records';
import type { ErrorCode } from '../../../generated/zod.gen';
import type { OperationInput } from '../types';

const { site, cage, secondCage } = TEST_IDS;
const NEW_SITE = { id: UNUSED_ID, name: 'Hitra', licenceNumber: '12345' };
const NEW_LOCATION = { id: UNUSED_ID, siteId: site, name: 'Cage 3', kind: 'cage' } as const;

let farm: RuleFixture;
beforeEach(() => {
  farm = new RuleFixture();
});

describe('sites', () => {
  beforeEach(() => {
    farm.applyInput({ op: 'site.create', payload: NEW_SITE });
  });

  it("belong to their author's organisation", () => {
    expect(farm.records.sites.get(NEW_SITE.id)).toEqual({
      ...NEW_SITE,
      orgId: TEST_IDS.organisation,
    });
  });

  it('keep the fields that an update leaves out', () => {
    farm.applyInput({ op: 'site.update', payload: { id: NEW_SITE.id, name: 'Sula' } });

    expect(farm.records.sites.get(NEW_SITE.id)).toMatchObject({ ...NEW_SITE, name: 'Sula' });
  });

  it('keep their name when deleted', () => {
    farm.applyInput({ op: 'site.delete', payload: { id: NEW_SITE.id } });

    expect(farm.records.sites.get(NEW_SITE.id)).toMatchObject({ name: 'Hitra', deleted: true });
  });

  it('are deleted along with their own locations', () => {
    const location = { ...NEW_LOCATION, siteId: NEW_SITE.id };
    farm.applyInput({ op: 'location.create', payload: location });

    farm.applyInput({ op: 'site.delete', payload: { id: NEW_SITE.id } });

    const actual = [...farm.records.locations.values()].filter(({ deleted }) => deleted);
    expect(actual).toMatchObject([location]);
  });

  it('take no new location once deleted', () => {
    farm.applyInput({ op: 'site.delete', payload: { id: NEW_SITE.id } });
    const payload = { ...NEW_LOCATION, siteId: NEW_SITE.id };

    expectRuleError(
      () => farm.applyInput({ op: 'location.create', payload }),
      'site_not_found',
      'siteId',
    );
  });
});

describe('locations', () => {
  it('are created with a trimmed name', () => {
    farm.applyInput({ op: 'location.create', payload: { ...NEW_LOCATION, name: ' Cage 3 ' } });

    expect(farm.records.locations.get(NEW_LOCATION.id)).toEqual(NEW_LOCATION);
  });

  it('can be renamed while they hold a net', () => {
    farm.applyInput({ op: 'location.update', payload: { id: cage, name: 'North', kind: 'cage' } });

    expect(farm.records.locations.get(cage)?.name).toBe('North');
  });

  it('can change their kind while empty', () => {
    farm.applyInput({ op: 'location.update', payload: { id: secondCage, kind: 'warehouse' } });

    expect(farm.records.locations.get(secondCage)?.kind).toBe('warehouse');
  });

  it('keep their name when deleted', () => {
    farm.applyInput({ op: 'location.delete', payload: { id: secondCage } });

    expect(farm.records.locations.get(secondCage)).toMatchObject({ name: 'Cage 2', deleted: true });
  });

  it('cannot be deleted while they hold an archived net', () => {
    farm = new RuleFixture({ archived: true });
    const payload = { id: cage };

    expectRuleError(() => farm.applyInput({ op: 'location.delete', payload }), 'location_has_nets');
  });
});

it.each<OperationInput & { errorCode: ErrorCode; fieldName?: string }>([
  {
    op: 'site.create',
    payload: { id: site, name: 'A' },
    errorCode: 'duplicate_id',
    fieldName: 'id',
  },
  { op: 'site.update', payload: { id: UNUSED_ID }, errorCode: 'site_not_found', fieldName: 'id' },
  { op: 'site.delete', payload: { id: site }, errorCode: 'site_has_nets' },
  {
    op: 'location.create',
    payload: { ...NEW_LOCATION, id: cage },
    errorCode: 'duplicate_id',
    fieldName: 'id',
  },
  {
    op: 'location.update',
    payload: { id: cage, kind: 'warehouse' },
    errorCode: 'location_has_nets',
    fieldName: 'kind',
  },
  { op: 'location.delete', payload: { id: cage }, errorCode: 'location_has_nets' },
])('refuses $op with $errorCode', ({ errorCode, fieldName, ...input }) => {
  expectRuleError(() => farm.applyInput(input), errorCode, fieldName);
});
