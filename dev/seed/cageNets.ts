import {
  CAGE_NET_PLANS,
  CYCLE_DAYS_BY_CAGE,
  CYCLE_LENGTH_DAYS,
  CYCLE_STEPS,
  type CageNetPlan,
} from './cageNetPlans';
import { addCycleStep, addVoidedTest, type ScheduledStep } from './cycleEvents';
import type { DemoSite } from './demoSites';
import { NetHistory } from './NetHistory';

const PAST_CYCLE_COUNT = 4;
/** A new net arrives tested and coated, shortly before its first cycle's move to the cage. */
const PURCHASE_CYCLE_DAY = 78;

// prettier-ignore
const NET_MODELS = [
  { name: 'Grower 160',   material: 'Knotless nylon', meshMm: 22.5, circumferenceM: 160, depthM: 25, minimumStrengthKg: 76 },
  { name: 'Grower 120',   material: 'Knotless nylon', meshMm: 25,   circumferenceM: 120, depthM: 20, minimumStrengthKg: 68 },
  { name: 'Smolt 120',    material: 'Knotless nylon', meshMm: 15.5, circumferenceM: 120, depthM: 15, minimumStrengthKg: 46 },
  { name: 'Exposed 160',  material: 'HDPE',           meshMm: 25,   circumferenceM: 160, depthM: 30, minimumStrengthKg: 95 },
];

type NetModel = (typeof NET_MODELS)[number];

interface CageNet {
  cageId: string;
  model: NetModel;
  cycleDay: number;
}

function formatNetCode(netNumber: number): string {
  return `N-${String(netNumber).padStart(3, '0')}`;
}

function listPastSteps(cycleDay: number, purchaseDaysAgo: number) {
  return Array.from({ length: PAST_CYCLE_COUNT + 1 }, (_, index) => PAST_CYCLE_COUNT - index)
    .flatMap((cyclesAgo) =>
      CYCLE_STEPS.map(({ day, step }) => ({
        step,
        daysAgo: cyclesAgo * CYCLE_LENGTH_DAYS + cycleDay - day,
      })),
    )
    .filter(({ daysAgo }) => daysAgo > 0 && daysAgo < purchaseDaysAgo);
}

function addPlannedSteps(history: NetHistory, steps: ScheduledStep[], plan: CageNetPlan): void {
  const testsNewestFirst = steps.filter(({ step }) => step === 'test').reverse();
  const skippedTests = testsNewestFirst.slice(0, plan.skippedTestCount ?? 0);
  for (const step of steps.filter((candidate) => !skippedTests.includes(candidate))) {
    const isLatestTest = step === testsNewestFirst[0];
    if (isLatestTest && plan.latestTest === 'mistyped') addVoidedTest(history, step);
    addCycleStep(history, step);
    if (isLatestTest && plan.latestTest === 'failed') return;
  }
}

function addCageNet(history: NetHistory, { cageId, model, cycleDay }: CageNet): void {
  const { random } = history;
  const plan = CAGE_NET_PLANS[history.code] ?? {};
  const purchaseDaysAgo = PAST_CYCLE_COUNT * CYCLE_LENGTH_DAYS + cycleDay - PURCHASE_CYCLE_DAY;

  // Strength falls steadily from its value at purchase to today's, as a percentage of the minimum.
  const isWornOut = plan.latestTest === 'failed' || plan.failedSampleDaysAgo !== undefined;
  const initialPercent = random.getInteger(152, 162);
  const currentPercent = isWornOut ? 95 : random.getInteger(112, 132);
  const getStrengthKg = (daysAgo: number) => {
    const percent =
      currentPercent + ((initialPercent - currentPercent) * daysAgo) / purchaseDaysAgo;
    return Math.round((model.minimumStrengthKg * (percent + random.getInteger(-1, 1))) / 100);
  };

  history.addRegistration(purchaseDaysAgo, {
    ...model,
    treatmentIntervalDays: plan.treatmentIntervalDays,
    initialTestAt: history.getTimestamp(purchaseDaysAgo),
    initialTestResultKg: getStrengthKg(purchaseDaysAgo),
    initialTreatmentAt: history.getTimestamp(purchaseDaysAgo),
  });
  const steps = listPastSteps(cycleDay, purchaseDaysAgo);
  if (plan.failedSampleDaysAgo) steps.push({ step: 'test', daysAgo: plan.failedSampleDaysAgo });
  addPlannedSteps(
    history,
    steps.map((step) => ({ ...step, cageId, strengthKg: getStrengthKg(step.daysAgo) })),
    plan,
  );
  if (plan.task) history.addTask(plan.task);
}

/** Two nets for each cage, numbered from N-001. */
export function createCageNetHistories(sites: DemoSite[]): NetHistory[] {
  const cages = sites.flatMap((site) => site.cageIds.map((cageId) => ({ site, cageId })));
  return cages.flatMap(({ site, cageId }, cageIndex) => {
    const firstNet = new NetHistory(formatNetCode(2 * cageIndex + 1), site);
    const secondNet = new NetHistory(formatNetCode(2 * cageIndex + 2), site);
    const model = firstNet.random.pickItem(NET_MODELS);
    const cycleDay = CYCLE_DAYS_BY_CAGE[cageIndex] ?? 0;
    const secondCycleDay = (cycleDay + CYCLE_LENGTH_DAYS / 2) % CYCLE_LENGTH_DAYS;
    addCageNet(firstNet, { cageId, model, cycleDay });
    addCageNet(secondNet, { cageId, model, cycleDay: secondCycleDay });
    return [firstNet, secondNet];
  });
}
