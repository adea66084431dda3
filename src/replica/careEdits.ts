/** What she records about a concern. None of it earns or removes points. */
import { sightingOfChange, type Concern, type StepFields } from '@/rules';

import { rowOf } from './recordKinds';
import type { Edit } from './replica';

export const recordStep =
  (fields: StepFields): Edit =>
  (_snapshot, stamps) => ({
    write: [rowOf('clinicianContacts', { ...fields, id: stamps.newId(), createdAt: stamps.now() }, 'pending')],
  });

export const recordChange =
  (concern: Concern): Edit =>
  (_snapshot, stamps) => {
    const sighting = sightingOfChange(concern, stamps.newId(), stamps.now(), stamps.today());
    return { write: sighting ? [rowOf('sightings', sighting, 'pending')] : [] };
  };

export const withdraw =
  (recordIds: string[]): Edit =>
  ({ history }, stamps) => ({
    write: recordIds
      .filter((id) => !history.withdrawals.some(({ recordId }) => recordId === id))
      .map((recordId) => rowOf('withdrawals', { id: stamps.newId(), recordId, createdAt: stamps.now() }, 'pending')),
  });
