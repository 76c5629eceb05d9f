const {fork} = require('node:child_process');
const {pathToFileURL} = require('node:url');
const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const serverSupport = file =>
  pathToFileURL(require.resolve(`../../../server/test/support/${file}`)).href;

/** A phone's Jest environment, plus the real server with its samples as the global `server`. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.child = fork(require.resolve('./sample-server.mts'), {
      execArgv: ['--import', 'tsx'],
    });
    const server = await new Promise((resolve, reject) =>
      this.child
        .once('message', resolve)
        .once('exit', () => reject(new Error('The server ended.'))),
    );
    const {tsImport} = await import('tsx/esm/api');
    const {createClient} = await tsImport(serverSupport('client.ts'), __filename);
    const {ADVISER_EMAIL, mailedCode} = await tsImport(serverSupport('sign-in.ts'), __filename);
    this.global.process.env.BIDFINDER_SERVER_URL = server.url;
    this.global.server = {
      ...server,
      ...createClient(server.url),
      adviserEmail: ADVISER_EMAIL,
      codeFor: email => mailedCode(server, email),
    };
  }

  async teardown() {
    if (this.child?.connected) {
      this.child.disconnect();
    }
    await super.teardown();
  }
};
