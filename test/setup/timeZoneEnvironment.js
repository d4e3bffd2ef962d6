const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy, so setting TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
