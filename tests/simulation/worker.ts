import { createMemoryFarmApi } from './farmApi';
import { Simulation } from './Simulation';

// A child process of main.ts, which answers each seed with its result.
process.on('message', (seed: number) => {
  void new Simulation(seed, createMemoryFarmApi())
    .run()
    .catch((error: unknown) => ({ violations: [String(error)], counts: new Map() }))
    .then((result) => process.send?.(result));
});

// Every fault creates errors, and their stack traces slow the run. A replay keeps them.
Error.stackTraceLimit = 0;
