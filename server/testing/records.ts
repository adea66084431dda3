import { examAward, type Award, type PointEntry, type SelfCheck } from '../../src/rules';
import { aCheck, nextId } from '../../testing/builders';
import { utcDateOf } from '../dates';

export function aClaim(award: Award): PointEntry {
  return { id: nextId(), ...award, createdAt: new Date().toISOString() };
}

/** The body of the usual sync. */
export function checkWithPoints(check = aCheck(utcDateOf(Date.now()))): {
  checks: [SelfCheck];
  pointEntries: [PointEntry];
} {
  return { checks: [check], pointEntries: [aClaim(examAward(check.id))] };
}
