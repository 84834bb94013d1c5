const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = process.env.TZ;

/** Adds the global `setTimeZone`. A test cannot set TZ itself, because its process.env is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = DEFAULT_TIME_ZONE;
    await super.teardown();
  }
};
