import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './expoCli';
import { PROJECT_ROOT } from '../../dev/backend/projectRoot';

const NON_PRODUCTION_SOURCE = /^\/(dev|tests)\/|^\/src\/(.+\/)?__tests__\//;
// The Hermes compiler for Linux is an x64 binary.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readSourcePaths(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .map((filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8'))
    .flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
}

export function checkBundle(platform: 'ios' | 'android'): void {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', `${platform}-bundle`);
  try {
    runExpo([
      'export',
      `--platform=${platform}`,
      `--output-dir=${outputDirectory}`,
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
      '--source-maps',
    ]);
    const sourcePaths = readSourcePaths(outputDirectory);
    // Also proves that paths have the form that NON_PRODUCTION_SOURCE expects.
    assert.ok(sourcePaths.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx');
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => NON_PRODUCTION_SOURCE.test(sourcePath)),
      [],
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
