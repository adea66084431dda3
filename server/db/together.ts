import { setImmediate } from 'node:timers/promises';

interface Group<Item, Result> {
  items: Item[];
  result: Promise<Result>;
}

/**
 * Joins the calls made in one turn of the event loop into one trip of up to `most` items, whose result or failure they
 * all share. No result is stale, since a trip starts only after everyone who shares it has asked.
 */
export function together<Item, Result>(
  most: number,
  trip: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let gathering: Group<Item, Result> | null = null;

  function newGroup(): Group<Item, Result> {
    const items: Item[] = [];
    const result = setImmediate().then(() => {
      if (gathering?.items === items) gathering = null;
      return trip(items);
    });
    return { items, result };
  }

  return (item) => {
    if (!gathering || gathering.items.length === most) gathering = newGroup();
    gathering.items.push(item);
    return gathering.result;
  };
}
