import { randomUUID } from 'node:crypto';

import { TEST_IDS } from '../../../../tests/support/records';
import { buildOperations } from '../../operations/drafts';
import { replayOperations } from '../../operations/replayOperations';
import type { FarmRecords } from '../../records/farmRecords';
import { createImportDrafts } from '../createImportDrafts';
import { parseNetRegister } from '../parseNetRegister';
import { planImport, type PlannedNet } from '../planImport';

/** Throws the RuleError of any operation that the rules refuse. */
export function applyPlannedNets(nets: readonly PlannedNet[], records: FarmRecords): FarmRecords {
  const context = { memberId: TEST_IDS.manager, now: '2027-01-01T12:00:00Z', createId: randomUUID };
  const drafts = createImportDrafts(nets, records, randomUUID);
  return replayOperations(records, buildOperations(records, drafts, context), context.memberId);
}

export function importRegister(text: string, records: FarmRecords): FarmRecords {
  return applyPlannedNets(planImport(parseNetRegister(text), records).nets, records);
}
