const { testEnvironment } = require('jest-expo/ios/jest-preset');
const WebSocket = require('ws');

/** The phone's environment, with a real network to the test server. */
module.exports = class extends require(testEnvironment) {
  constructor(...parts) {
    super(...parts);
    this.global.network = { fetch, WebSocket, AbortController };
  }
};
