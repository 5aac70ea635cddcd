import assert from 'node:assert/strict';

import { z } from 'zod';

import { RELEASE_API_URL, runExpo, spawnExpo, type BuildVariables } from './expoCli';

const CONFIG_COMMAND = ['config', '--type', 'public', '--json'];
const HTTP_API_URL = 'http://netloft.example.com:8080';
const INVALID_RELEASE_ADDRESSES = [
  undefined,
  HTTP_API_URL,
  'netloft.example.com',
  'https://user:password@netloft.example.com',
];

const configSchema = z.object({ extra: z.object({ apiBaseUrl: z.string().optional() }) });

function readApiBaseUrl(variables: BuildVariables): string | undefined {
  return configSchema.parse(JSON.parse(runExpo(CONFIG_COMMAND, variables))).extra.apiBaseUrl;
}

export function checkReleaseAddress(): void {
  for (const address of INVALID_RELEASE_ADDRESSES) {
    const { status, stderr } = spawnExpo(['config'], { NETLOFT_API_URL: address });
    assert.ok(status !== 0, `A release accepted NETLOFT_API_URL=${address ?? ''}`);
    assert.match(stderr, /NETLOFT_API_URL must/);
  }
  assert.equal(readApiBaseUrl({ NETLOFT_API_URL: `${RELEASE_API_URL}/` }), RELEASE_API_URL);
}

export function checkDevelopmentAddress(): void {
  assert.equal(readApiBaseUrl({ APP_VARIANT: 'development' }), undefined);
  assert.equal(
    readApiBaseUrl({ APP_VARIANT: 'development', NETLOFT_API_URL: HTTP_API_URL }),
    HTTP_API_URL,
  );
}
