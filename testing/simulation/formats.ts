import { randomUUID } from 'node:crypto';

import type { Call } from '../../server/testing/client';
import { DATA_FORMAT, type PLAIN_KINDS, type RecordTypes } from '../../src/rules';

export const KINDS_SINCE_FORMAT_1 = ['sightings', 'followUps', 'withdrawals'] as const;

const UNKNOWN_TO_FORMAT_1 = [
  ...KINDS_SINCE_FORMAT_1,
  ...['since', 'by', 'format', 'mark', 'profile', 'redemptionsMark', 'editedAt', 'checkTiming', 'hormones'],
  ...['familyDetails', 'priorConditionDetails', 'lastMammogram', 'statedStarts', 'statusSpans'],
];

const inFormat1 = (body: object): object =>
  Object.fromEntries(Object.entries(body).filter(([name]) => !UNKNOWN_TO_FORMAT_1.includes(name)));

/** Our server as version 0.1 behaves, silently dropping what it does not know, or as a later version might. */
export function speaking(format: number, call: Call): Call {
  return async (route, body, headers) => {
    if (format === DATA_FORMAT || !/ \/(sync|profile)/.test(route)) return call(route, body, headers);
    const sent = typeof body === 'string' ? JSON.parse(body) : body;
    const answer = await call(route, format === 1 ? sent && inFormat1(sent) : sent, headers);
    if (format === 1) return { ...answer, body: inFormat1(answer.body) };
    return answer.body.format ? { ...answer, body: { ...answer.body, format, scans: [{ id: 'new' }] } } : answer;
  };
}

type PlainKind = (typeof PLAIN_KINDS)[number];

/** A record of that kind, with what format 2 added to it. */
export function aPlainRecord<Kind extends PlainKind>(kind: Kind, date: string): RecordTypes[Kind] {
  const made = { id: randomUUID(), createdAt: `${date}T12:00:00.000Z` };
  const records: Pick<RecordTypes, PlainKind> = {
    baselineResets: { ...made, checkId: randomUUID() },
    sightings: { ...made, localDate: date, side: 'left', signs: ['dimpling'], lesions: [] },
    clinicianContacts: { ...made, date, flagKeys: [], step: 'seen', result: 'tests', note: 'A scan' },
    followUps: { ...made, date, answer: 'gone' },
    withdrawals: { ...made, recordId: randomUUID() },
  };
  return records[kind];
}
