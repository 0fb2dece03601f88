const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Runs a test file in the zone of its @time-zone pragma. A test cannot set TZ
 * itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  teardown() {
    process.env.TZ = this.previousTimeZone;
    return super.teardown();
  }
};
