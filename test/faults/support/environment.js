const { TestEnvironment } = require('jest-environment-node');

/** A test's own `process` is a copy, on which neither `TZ` nor an event listener has any effect. */
module.exports = class FaultEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  unhandledRejections = [];

  recordRejection = error => this.unhandledRejections.push(error);

  async setup() {
    await super.setup();
    this.global.hostProcess = {
      setTimeZone: timeZone => (process.env.TZ = timeZone),
      takeUnhandledRejections: () => this.unhandledRejections.splice(0),
    };
  }

  // Jest replaces the process's listeners while a file runs.
  handleTestEvent({ name }) {
    if (name === 'test_fn_start') {
      this.jestListeners = process.listeners('unhandledRejection');
      process.removeAllListeners('unhandledRejection');
      process.on('unhandledRejection', this.recordRejection);
    } else if (name === 'test_fn_success' || name === 'test_fn_failure') {
      process.off('unhandledRejection', this.recordRejection);
      this.jestListeners.forEach(listener => process.on('unhandledRejection', listener));
    }
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
