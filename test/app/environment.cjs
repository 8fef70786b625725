const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** The preset replaces these with versions that need a phone. Tests put Node's back, to reach a real server. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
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
};
