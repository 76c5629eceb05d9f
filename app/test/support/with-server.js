const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A phone's Jest environment, plus the built server with its samples as the global `server`. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const {tsImport} = await import('tsx/esm/api');
    const {startSampleServer} = await tsImport('./sample-server.mts', __filename);
    this.server = this.global.server = await startSampleServer();
    this.global.process.env.BIDFINDER_SERVER_URL = this.server.url;
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
