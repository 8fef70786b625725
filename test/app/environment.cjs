const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

module.exports = class extends PhoneEnvironment {
  /** SWR never clears the timers of 2 and 3 seconds that each fetch sets, and Jest gives a worker half a second. */
  #timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.#timers.push(timer);
      return timer;
    };
    // The preset replaces these with versions that need a phone. Tests put Node's back, to reach a real server.
    this.global.nodeNetworking = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      TextDecoder,
      TextDecoderStream,
      TransformStream,
      ReadableStream,
    };
  }

  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
};
