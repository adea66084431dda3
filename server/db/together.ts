import { setImmediate } from 'node:timers/promises';

interface Group<Row> {
  keys: string[];
  rows: Promise<Row[]>;
}

/**
 * Joins the look-ups asked for in one turn of the event loop into one of up to `most` keys, and gives each caller all
 * its rows. No answer is stale, since a look-up starts only after everyone who shares it has asked.
 */
export function together<Row>(
  most: number,
  lookUp: (keys: string[]) => Promise<Row[]>,
): (key: string) => Promise<Row[]> {
  let gathering: Group<Row> | null = null;

  function newGroup(): Group<Row> {
    const keys: string[] = [];
    const rows = setImmediate().then(() => {
      if (gathering?.keys === keys) gathering = null;
      return lookUp(keys);
    });
    return { keys, rows };
  }

  return (key) => {
    if (!gathering || gathering.keys.length === most) gathering = newGroup();
    gathering.keys.push(key);
    return gathering.rows;
  };
}
