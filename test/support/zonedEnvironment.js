const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone(name)`: a test's own `process.env` is only a copy. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = name => void (process.env.TZ = name);
    this.global.setTimeZone('UTC');
  }
};
