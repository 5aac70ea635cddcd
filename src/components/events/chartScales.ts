type Interval = readonly [start: number, end: number];

const MAX_STEP_COUNT = 5;
const PADDING_RATIO = 0.2;

/** Maps `domain` onto `range`. A domain with one value maps to the middle of `range`. */
export function createLinearScale(domain: Interval, range: Interval): (value: number) => number {
  const domainSize = domain[1] - domain[0];
  return (value) => {
    const ratio = domainSize === 0 ? 0.5 : (value - domain[0]) / domainSize;
    return range[0] + ratio * (range[1] - range[0]);
  };
}

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** The smallest of 1, 2, 5, 10, 20, 50 and so on that is at least `minimumStep`. */
function getRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minimumStep)));
  const factor = [1, 2, 5].find((candidate) => candidate * magnitude >= minimumStep) ?? 10;
  return factor * magnitude;
}

/** Ascending round numbers from 0 or above that enclose `values`, with room for labels. */
export function listAxisTicks(values: readonly number[]): number[] {
  const [minimum, maximum] = getExtent(values);
  const padding = Math.max(maximum - minimum, maximum / 4, 1) * PADDING_RATIO;
  const step = getRoundStep((maximum - minimum + 2 * padding) / MAX_STEP_COUNT);
  const firstIndex = Math.max(0, Math.floor((minimum - padding) / step));
  const lastIndex = Math.ceil((maximum + padding) / step);
  const length = lastIndex - firstIndex + 1;
  return Array.from({ length }, (_, offset) => (firstIndex + offset) * step);
}
