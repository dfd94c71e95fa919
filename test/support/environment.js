const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Europe/Paris';

// Tests get a copy of process.env, and only the real one changes the time zone of Date.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
