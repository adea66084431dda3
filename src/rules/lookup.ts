/** What keeps the rules quick on ten years of records. */

/** Computes once for each list or record. They are replaced, never changed in place, so identity is a safe key. */
export function cachedOn<Key extends object, Value extends object>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

/** As `cachedOn`, for a value that rests on more than its key: the latest is kept until one of the rest is replaced. */
export function cachedLatest<Key extends object, Rest extends unknown[], Value>(
  compute: (key: Key, ...rest: Rest) => Value,
): (key: Key, ...rest: Rest) => Value {
  const cache = new WeakMap<Key, { rest: Rest; value: Value }>();
  return (key, ...rest) => {
    const held = cache.get(key);
    if (held?.rest.every((part, index) => part === rest[index])) return held.value;
    const value = compute(key, ...rest);
    cache.set(key, { rest, value });
    return value;
  };
}

/** How many items at the head of a sorted list pass the test, by binary search. */
export function countWhile<Item>(sorted: readonly Item[], passes: (item: Item) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(sorted[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** For sorting dates, instants and ids, alike in every locale. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
