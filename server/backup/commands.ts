import { parseArgs } from 'node:util';

import { readSettings } from '../settings';
import { backUp } from './backUp';
import { describeReplay } from './replay';
import { finishRestore, restore } from './restore';

const USAGE = `Usage: breast-health                      run the server
       breast-health backup FILE          safe while the server runs
       breast-health restore FILE         with the server stopped; replaces the database
       breast-health restore --in-place   after other means have taken the database back
A restore needs the account log, or --without-log if that is lost. Settings come from the environment.`;

const flag = { type: 'boolean', default: false } as const;

/** Resolves to what to tell the operator. */
export async function runCommand(args: string[]): Promise<string> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { help: flag, 'in-place': flag, 'without-log': flag },
  });
  if (values.help) return USAGE;
  const [command, file, extra] = positionals;
  const settings = { ...readSettings(process.env), withoutLog: values['without-log'] };
  if (command === 'backup' && file && !extra) {
    await backUp(settings, file);
    return `Backed up to ${file}.`;
  }
  if (command !== 'restore' || extra || Boolean(file) === values['in-place']) throw new Error(USAGE);

  return `Restored. ${describeReplay(await (file ? restore(settings, file) : finishRestore(settings)))}`;
}
