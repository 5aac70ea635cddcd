const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Runs a test file in the time zone of its `@jest-environment-options {"timeZone": "…"}` pragma.
 * A test cannot set TZ itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
