const { createRequire } = require('node:module');

// Node's own loader reads the ES module; Jest's would compile it for a phone.
const load = createRequire(__filename);

module.exports = async () => {
  globalThis.stopServer = await load('../../../scripts/test-server.mjs').default();
};
