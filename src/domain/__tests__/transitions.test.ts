import { listLoggableEventTypes, listQuickActions } from '../transitions';

describe('listQuickActions', () => {
  it.each([
    ['manager', 'clean', ['deploy', 'move_to_storage']],
    ['manager', 'deployed', ['recover']],
    ['manager', 'dirty', ['wash', 'repair', 'move_to_storage']],
    ['manager', 'in_repair', ['finish_repair', 'mark_dirty']],
    ['manager', 'storage', ['retrieve_clean', 'retrieve_dirty']],
    ['diver', 'clean', ['deploy']],
    ['diver', 'dirty', []],
    ['workshop', 'dirty', ['wash', 'repair']],
    ['workshop', 'in_repair', ['finish_repair', 'mark_dirty']],
    ['logistics', 'dirty', ['move_to_storage']],
    ['logistics', 'deployed', []],
  ] as const)('offers the %s role on a %s net: %j', (role, status, expected) => {
    expect(listQuickActions({ status, archived: false }, role)).toEqual(expected);
  });

  it('offers nothing on an archived net', () => {
    expect(listQuickActions({ status: 'clean', archived: true }, 'manager')).toEqual([]);
  });
});

describe('listLoggableEventTypes', () => {
  it.each([
    ['manager', 'clean', ['wash', 'treatment', 'repair', 'inspection', 'strength_test', 'move']],
    ['manager', 'deployed', ['treatment', 'inspection', 'strength_test']],
    ['diver', 'deployed', ['inspection']],
    ['workshop', 'storage', ['wash', 'treatment', 'repair', 'strength_test']],
    ['logistics', 'dirty', ['move']],
    ['logistics', 'deployed', []],
  ] as const)('offers the %s role on a %s net: %j', (role, status, expected) => {
    expect(listLoggableEventTypes({ status, archived: false }, role)).toEqual(expected);
  });

  it('offers nothing on an archived net', () => {
    expect(listLoggableEventTypes({ status: 'clean', archived: true }, 'manager')).toEqual([]);
  });
});
