import type { TaskPlan } from './NetHistory';

export const CYCLE_LENGTH_DAYS = 170;

/** A cage net's service cycle, in days after its recovery. */
export const CYCLE_STEPS = [
  { day: 0, step: 'recover' },
  { day: 14, step: 'wash' },
  { day: 20, step: 'start_repair' },
  { day: 30, step: 'finish_repair' },
  { day: 34, step: 'test' },
  { day: 38, step: 'treat' },
  { day: 46, step: 'store' },
  { day: 76, step: 'retrieve' },
  { day: 84, step: 'move' },
  { day: 88, step: 'deploy' },
  { day: 108, step: 'inspect' },
  { day: 138, step: 'inspect' },
] as const;

export type CycleStep = (typeof CYCLE_STEPS)[number]['step'];

/**
 * Today's cycle day for the first net of each cage. The cage's second net is half a cycle ahead, so
 * the two take turns in the water. Day 87 leaves N-001 clean beside its empty cage.
 */
export const CYCLE_DAYS_BY_CAGE = [
  87, 96, 109, 122, 128, 139, 150, 160, 92, 98, 112, 125, 130, 145, 157, 163,
];

/** How a net departs from the regular cycle. */
export interface CageNetPlan {
  treatmentIntervalDays?: number;
  /** Leaves out this many of the latest tests. */
  skippedTestCount?: number;
  latestTest?: 'failed' | 'mistyped';
  /** A failed test of a sample cut from the deployed net. */
  failedSampleDaysAgo?: number;
  task?: TaskPlan;
}

export const CAGE_NET_PLANS: Record<string, CageNetPlan> = {
  'N-002': { task: { type: 'wash', dueInDays: 5 } },
  'N-003': { task: { type: 'inspection', dueInDays: 0, note: 'First check after the net change' } },
  'N-004': { task: { type: 'wash', dueInDays: 1, note: 'Heavy mussel growth', isStarted: true } },
  'N-005': { latestTest: 'mistyped' },
  'N-007': { failedSampleDaysAgo: 2 },
  'N-008': { latestTest: 'failed' },
  'N-009': { task: { type: 'inspection', dueInDays: 3, isStarted: true } },
  'N-012': { skippedTestCount: 2 },
  'N-013': { treatmentIntervalDays: 90 },
  'N-015': { task: { type: 'inspection', dueInDays: -2, note: 'Seal seen near the cage' } },
  'N-016': { skippedTestCount: 2 },
  'N-020': { task: { type: 'wash', dueInDays: -3 } },
  'N-023': { treatmentIntervalDays: 90 },
  'N-024': { latestTest: 'failed' },
  'N-025': { task: { type: 'inspection', dueInDays: 8 } },
  'N-029': { treatmentIntervalDays: 120 },
  'N-031': { treatmentIntervalDays: 120 },
};
