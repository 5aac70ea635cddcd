import { useEffect, useState } from 'react';

import { useServices } from '../hooks/useServices';

const COOLDOWN_MS = 800;

/** True for `COOLDOWN_MS` after `value` changes. */
export function useCooldown(value: boolean): boolean {
  const { clock } = useServices();
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => clock.setTimeout(() => setDelayedValue(value), COOLDOWN_MS), [clock, value]);
  return delayedValue !== value;
}
