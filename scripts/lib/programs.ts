import { existsSync } from 'node:fs';
import path from 'node:path';

/** The first program of this name on PATH, or else in one of the other folders. */
export function findProgram(name: string, otherFolders: string[] = []): string | undefined {
  return [...(process.env.PATH ?? '').split(path.delimiter), ...otherFolders]
    .map((folder) => path.join(folder, name))
    .find((file) => existsSync(file));
}
