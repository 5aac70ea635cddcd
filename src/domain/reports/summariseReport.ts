import { EXCEPTION_FLAGS, EXCEPTION_KINDS } from './reportText';
import type { CountGroup, IntegrityReport } from './types';
import type { EventType, Net } from '../../generated/zod.gen';
import { STATUS_LABELS } from '../labels';

type ReportRows = Pick<IntegrityReport, 'nets' | 'exceptions' | 'workEntries'>;

/** Each net is counted under one label, so "Deployed" means deployed at this site. */
function countNets({ nets }: ReportRows, siteId: string): CountGroup {
  const getLabel = (net: Net) => {
    if (net.siteId !== siteId) return 'Left the site';
    return net.archived ? 'Archived' : STATUS_LABELS[net.status];
  };
  const counts = [...Object.values(STATUS_LABELS), 'Archived', 'Left the site'].map((label) => ({
    label,
    count: nets.filter(({ net }) => getLabel(net) === label).length,
  }));
  return {
    title: 'Nets by status',
    counts: [{ label: 'All nets', count: nets.length }, ...counts],
  };
}

function countExceptions({ exceptions }: ReportRows): CountGroup {
  const counts = EXCEPTION_KINDS.map((kind) => {
    const { label, tone } = EXCEPTION_FLAGS[kind];
    const count = exceptions.filter((exception) => exception.kind === kind).length;
    return { label, count, tone: count > 0 ? tone : undefined };
  });
  return { title: 'Exceptions by kind', counts };
}

function countWork({ nets, workEntries }: ReportRows): CountGroup {
  const countEntries = (type: EventType) =>
    workEntries.filter((entry) => entry.type === type && !entry.isHistoryOnly).length;
  const counts = [
    { label: 'Inspections', count: countEntries('inspection') },
    { label: 'Strength tests', count: countEntries('strength_test') },
    { label: 'Repairs', count: nets.reduce((sum, { repairCount }) => sum + repairCount, 0) },
    { label: 'Treatments', count: countEntries('treatment') },
  ];
  return { title: 'Work in the period', counts };
}

export function summariseReport(rows: ReportRows, siteId: string): CountGroup[] {
  return [countNets(rows, siteId), countExceptions(rows), countWork(rows)];
}
