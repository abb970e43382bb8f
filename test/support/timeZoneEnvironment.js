const { TestEnvironment } = require('jest-environment-node');

/** Gives tests the global `setTimeZone(name)`. A test's own `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.initialTimeZone;
    }
  }
};
