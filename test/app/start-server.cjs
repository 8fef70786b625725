const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

/** Starts one server for all the phone tests. It clears up after itself when Jest's process ends. */
module.exports = async () => {
  const host = fork(join(__dirname, 'server-host.ts'), { execArgv: ['--import', 'tsx'] });
  const failed = once(host, 'exit').then(() => Promise.reject(new Error('The server did not start')));
  const [address] = await Promise.race([once(host, 'message'), failed]);
  process.env.TEST_SERVER = JSON.stringify(address);
};
