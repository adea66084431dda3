// Runs scripts/commands/<name>.ts. Plain JavaScript, because on a fresh clone it runs before anything is installed.
const { installIfNeeded } = require('./install');

installIfNeeded();
require('tsx/cjs');

const [name, ...args] = process.argv.slice(2);
require(`./commands/${name}.ts`)
  .main(args)
  .catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
