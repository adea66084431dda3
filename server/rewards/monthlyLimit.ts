/** A reward's limit runs by her own calendar month, which her phone names with a time zone. */
import { millisecondsInDay } from 'date-fns/constants';
import { string } from 'yup';

import type { Database } from '../db/tables';

/** Longer than any month, in any pair of zones. */
const LOOK_BACK_DAYS = 33;

/** Gives a moment's month there, as a number that rises by one each month. Throws for an unknown zone. */
function calendarOf(timeZone: string): (moment: Date) => number {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric' });
  return (moment) => {
    const [month = 0, year = 0] = format.format(moment).split('/').map(Number);
    return year * 12 + month;
  };
}

function isTimeZone(name: string): boolean {
  try {
    return Boolean(calendarOf(name));
  } catch {
    return false;
  }
}

/** A phone may name a zone that this server's tables lack, and she must still be able to redeem. */
export const timeZoneSchema = string()
  .transform((name) => (isTimeZone(name) ? name : 'UTC'))
  .default('UTC');

/**
 * A reward's id for each that she redeemed this month, cancelled ones aside. One counts until its month is over both
 * where she made it and where she is now, so naming another zone never frees a place early.
 */
export async function redeemedThisMonth(
  db: Database,
  memberId: string,
  now: Date,
  timeZone: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('redemptions')
    .select(['reward_id', 'created_at', 'time_zone'])
    .where('member_id', '=', memberId)
    .where('created_at', '>', new Date(now.getTime() - LOOK_BACK_DAYS * millisecondsInDay).toISOString())
    .where('status', '!=', 'cancelled')
    .execute();
  const monthHere = calendarOf(timeZone);
  return rows
    .filter(({ created_at, time_zone }) => {
      const monthThere = time_zone && time_zone !== timeZone ? calendarOf(time_zone) : monthHere;
      return Math.min(monthHere(now), monthThere(now)) <= monthThere(new Date(created_at));
    })
    .map((row) => row.reward_id);
}
