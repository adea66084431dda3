import { compareText, monthOf, type LocalDate, type LocalMonth, type PointEntry, type SelfCheck } from '@/rules';
import { earnedOn } from '@/store/points';

export interface DatedEntry {
  entry: PointEntry;
  date: LocalDate;
}

/** A month is the heading of the entries that follow it. */
export type LedgerItem = LocalMonth | DatedEntry;

/** Newest first, by the day on which each was earned rather than the day on which it synced. */
export function ledgerItems(entries: readonly PointEntry[], checks: SelfCheck[]): LedgerItem[] {
  const dated = entries
    .map((entry) => ({ entry, date: earnedOn(entry, checks) }))
    .sort((a, b) => compareText(a.date, b.date))
    .reverse();

  const items: LedgerItem[] = [];
  let month: LocalMonth | undefined;
  for (const item of dated) {
    if (month === undefined || !item.date.startsWith(month)) items.push((month = monthOf(item.date)));
    items.push(item);
  }
  return items;
}
