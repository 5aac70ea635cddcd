import { Platform } from 'react-native';

/** Jest runs each device test file once per platform. This defines tests for one of those runs. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
