// npm runs this before it packs the project, which an install from git does too, and after any install in a checkout.
const { execSync } = require('node:child_process');
const { realpathSync } = require('node:fs');
const path = require('node:path');

const root = realpathSync(path.join(__dirname, '..'));
const startedInCheckout = path.join(realpathSync(process.env.INIT_CWD ?? root), path.sep).startsWith(root + path.sep);
const packing = ['pack', 'publish'].includes(process.env.npm_command) || !startedInCheckout;

if (packing) execSync('node scripts/run.js build', { cwd: root, stdio: ['ignore', process.stderr, process.stderr] });
