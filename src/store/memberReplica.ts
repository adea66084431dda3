import { isDamage, type Sql } from '@/db/sql';
import { appVersion } from '@/platform/appVersion';
import { openMemberDatabase, setMemberDatabaseAside } from '@/platform/memberDatabase';
import { newId, now, today } from '@/platform/stamps';
import { openReplica, type Replica, type ReplicaOptions } from '@/replica/replica';

import { memberLink } from './member';
import { notedUnsentWork } from './outbox';

/** A file that was emptied, or has lost its key, opens as a new one. Only the outbox's note shows what it held. */
async function noteRebuild(userId: string, replica: Replica, wasDamaged: boolean): Promise<void> {
  const { restored, rebuilt } = replica.snapshot().documents;
  if (restored || rebuilt) return;
  const hadUnsent = (await notedUnsentWork(userId)) ?? wasDamaged;
  if (hadUnsent || wasDamaged) {
    await replica.apply(() => ({ documents: { rebuilt: hadUnsent ? 'unsentMissing' : 'whole' } }));
  }
}

/** Opens her database. A damaged one is set aside for an empty one, which the next sync fills. */
export async function openMemberReplica(
  userId: string,
  { onChange, onPreview }: Pick<ReplicaOptions, 'onChange' | 'onPreview'>,
): Promise<Replica> {
  let wasDamaged = false;
  let isHandedOver = false;
  const freshFile = async (): Promise<Sql> => {
    wasDamaged = true;
    await setMemberDatabaseAside(userId);
    return openMemberDatabase(userId);
  };
  const open = (sql: Sql): Promise<Replica> =>
    openReplica(
      sql,
      { now, today, newId },
      { onChange: (snapshot) => isHandedOver && onChange?.(snapshot), freshFile, appVersion: appVersion(), onPreview },
    );
  const replica = await open(await openMemberDatabase(userId)).catch(async (error) => {
    if (!isDamage(error)) throw error;
    return open(await freshFile());
  });

  await noteRebuild(userId, replica, wasDamaged);
  isHandedOver = true;
  return replica;
}

/** If this cannot be written, the notice only stays. */
export function dismissRebuiltNotice(): void {
  memberLink()
    .replica.apply(() => ({ documents: { rebuilt: null } }))
    .catch(() => undefined);
}
