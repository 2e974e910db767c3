const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(name)`. Test code sees only a copy of `process.env`, so it cannot change the
 * zone itself.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
    this.global.setTimeZone('UTC');
  }

  async teardown() {
    this.global.setTimeZone('UTC');
    await super.teardown();
  }
};
