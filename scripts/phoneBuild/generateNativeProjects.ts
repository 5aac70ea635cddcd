import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';
import { PROJECT_ROOT } from '../../dev/backend/projectRoot';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/theme'];

/** Works on a copy in `projectDirectory`, because prebuild replaces ios/ and android/. */
export function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', projectDirectory, '--no-install']);
}
