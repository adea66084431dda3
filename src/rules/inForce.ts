/** The records that stand once her withdrawals and corrections are applied. */
import { checksInForce } from './check/order';
import type { SelfCheck } from './check/types';
import type { Withdrawal } from './concerns/types';
import { cachedOn, compareText } from './lookup';
import type { HealthHistory, Instant, LocalDate } from './types';

interface Entry {
  id: string;
  createdAt: Instant;
  date?: LocalDate;
}

/** What each list in force was made from, so that applying the same withdrawals twice changes nothing. */
const sources = new WeakMap<object, object>();

/** The list behind one that is in force, with what she withdrew. */
export function asRecorded<List extends object>(list: List): List {
  return (sources.get(list) as List | undefined) ?? list;
}

function applying<Item>(apply: (recorded: Item[], withdrawn: Set<string>) => Item[]) {
  const cache = cachedOn((recorded: Item[]) =>
    cachedOn((withdrawals: Withdrawal[]) => {
      const list = apply(recorded, new Set(withdrawals.map(({ recordId }) => recordId)));
      sources.set(list, recorded);
      return list;
    }),
  );
  return <Kind extends Item>(list: Kind[], withdrawals: Withdrawal[]) => cache(asRecorded(list))(withdrawals) as Kind[];
}

export const oldestFirst = (a: Entry, b: Entry): number =>
  compareText(a.date ?? '', b.date ?? '') || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

const checksOf = applying<SelfCheck>(checksInForce);
const entriesOf = applying<Entry>((list, withdrawn) => list.filter(({ id }) => !withdrawn.has(id)).sort(oldestFirst));

/**
 * Her history without what she withdrew, each check in its corrected version, and every list in the same order
 * however its records arrived. The app's own history is in force already, and comes back with the same lists.
 */
export function inForce<History extends Partial<HealthHistory> & Pick<HealthHistory, 'withdrawals'>>(
  history: History,
): History {
  const { checks, sightings, clinicianContacts, followUps, withdrawals } = history;
  const lists = {
    ...(checks && { checks: checksOf(checks, withdrawals) }),
    ...(sightings && { sightings: entriesOf(sightings, withdrawals) }),
    ...(clinicianContacts && { clinicianContacts: entriesOf(clinicianContacts, withdrawals) }),
    ...(followUps && { followUps: entriesOf(followUps, withdrawals) }),
  };
  const kinds = Object.keys(lists) as (keyof typeof lists)[];
  return kinds.every((kind) => lists[kind] === history[kind]) ? history : { ...history, ...lists };
}
