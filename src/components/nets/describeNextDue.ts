import { getNextDueDate } from '../../domain/dueDates';
import { formatDate } from '../../domain/format';
import type { Net } from '../../generated/zod.gen';

/** The earlier of the net's due dates, such as "Test due 12 Mar 2027". */
export function describeNextDue(net: Net): string | undefined {
  if (net.archived) return undefined;
  const testDate = getNextDueDate(net, 'test');
  const treatmentDate = getNextDueDate(net, 'treatment');
  if (treatmentDate && (!testDate || treatmentDate < testDate)) {
    return `Treatment due ${formatDate(treatmentDate)}`;
  }
  return testDate && `Test due ${formatDate(testDate)}`;
}
