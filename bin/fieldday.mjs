#!/usr/bin/env node
process.setSourceMapsEnabled(true);
await import('../apps/server/dist/cli.js');
