// The dev panel bundles this file, so it must not import Node modules.
import type { Role } from '../../src/generated/zod.gen';

export const DEMO_PASSWORD = 'netloft-demo';

export const DEMO_LOGINS: { role: Role; name: string; email: string }[] = [
  { role: 'manager', name: 'Ingrid Solheim', email: 'manager@netloft.example' },
  { role: 'diver', name: 'Eirik Vik', email: 'diver@netloft.example' },
  { role: 'workshop', name: 'Marta Kowalska', email: 'workshop@netloft.example' },
  { role: 'logistics', name: 'Jonas Strand', email: 'logistics@netloft.example' },
];
