import Constants from 'expo-constants';
import { z } from 'zod';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    apiBaseUrl: z.string('NETLOFT_API_URL was not set when app.config.ts was evaluated'),
  }),
});

/** The values that app.config.ts put into this build. */
export function readAppConfig(): { appVersion: string; apiBaseUrl: string } {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return { appVersion: version, apiBaseUrl: extra.apiBaseUrl };
}
