#!/usr/bin/env node
// The installed `breast-health` command: the API, with the app for a browser.
const path = require('node:path');

const dist = path.join(__dirname, '..', 'dist');
process.env.WEB_DIR ??= path.join(dist, 'web');
require(path.join(dist, 'server', 'main.js'));
