import { run } from './run';

const args = process.argv.slice(2);

if (args.length === 0) run();
else {
  import('./backup/commands')
    .then(({ runCommand }) => runCommand(args))
    .then(console.log, (error: NodeJS.ErrnoException) => {
      console.error(error.message || error.code);
      process.exitCode = 1;
    });
}
