import { randomUUID } from 'node:crypto';

import { examAward, SIDES } from '../../src/rules';
import type { Award, CycleLog, LocalDate, PointEntry, SelfCheck } from '../../src/rules';

export function makeCheck(localDate: LocalDate = new Date().toISOString().slice(0, 10)): SelfCheck {
  const quiet = { tenderness: 0, swelling: 0, pain: 0, textureNote: '', discharge: false, skinChange: false } as const;
  return {
    id: randomUUID(),
    status: 'completed',
    startedAt: `${localDate}T07:00:00.000Z`,
    completedAt: `${localDate}T07:06:00.000Z`,
    localDate,
    cycleDay: 8,
    phase: 'follicular',
    isBaseline: false,
    recommendation: 'routine',
    findings: SIDES.map((side) => ({ side, ...quiet, newLump: false, lesionsReported: 0 })),
    lesions: [],
  };
}

export function makeLog(date: LocalDate, fields: Partial<CycleLog> = {}): CycleLog {
  return { id: randomUUID(), date, flow: 'light', symptoms: [], note: '', revision: randomUUID(), ...fields };
}

export function makeClaim(award: Award): PointEntry {
  return { id: randomUUID(), ...award, createdAt: new Date().toISOString() };
}

/** The body of the usual sync. */
export function checkWithPoints(check = makeCheck()): { checks: [SelfCheck]; pointEntries: [PointEntry] } {
  return { checks: [check], pointEntries: [makeClaim(examAward(check.id))] };
}
