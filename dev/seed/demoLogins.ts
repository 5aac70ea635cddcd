// The dev panel bundles this file, so it must not import Node modules.
import type { Role } from '../../src/generated/zod.gen';

export const DEMO_PASSWORD = 'netloft-demo';

export interface DemoLogin {
  role: Role;
  name: string;
  email: string;
}

export const DEMO_LOGINS: DemoLogin[] = [
  { role: 'manager', name: 'Ingrid Solheim', email: 'manager@netloft.example' },
  { role: 'diver', name: 'Eirik Vik', email: 'diver@netloft.example' },
  { role: 'workshop', name: 'Marta Kowalska', email: 'workshop@netloft.example' },
  { role: 'logistics', name: 'Jonas Strand', email: 'logistics@netloft.example' },
];

export function getDemoLogin(role: Role): DemoLogin {
  const login = DEMO_LOGINS.find((candidate) => candidate.role === role);
  if (!login) throw new Error(`DEMO_LOGINS has no entry with role=${role}`);
  return login;
}
