/**
 * Redeeming without ever paying twice. A key is on disk before its request leaves, and every try at that reward uses the
 * same key until she has seen the receipt, so the server pays for one of them at most.
 */
import { ApiError, mayStillArrive, type ApiClient, type FailureCode } from '@/api/client';
import type { OpenRedemption } from '@/db/documents';
import { awardKey, type PointEntry, type Redemption, type Reward } from '@/rules';

import { rowOf } from '@/replica/recordKinds';
import type { Edit, Replica } from '@/replica/replica';
import type { Change, Snapshot } from '@/replica/snapshot';

/** After any other failure, the server may or may not have paid. */
const REFUSALS: FailureCode[] = ['low_balance', 'out_of_stock', 'monthly_limit', 'cost_changed', 'not_found'];

/** Tries whose answer is still awaited. A restart empties it, which is what marks them as lost. */
const awaited = new WeakSet<OpenRedemption>();

export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && REFUSALS.includes(error.code);

export const openRedemptionOf = ({ documents }: Snapshot, rewardId: string): OpenRedemption | undefined =>
  documents.openRedemptions.find((open) => open.rewardId === rewardId);

/** Changes nothing once `seen` has been replaced, so that a slow answer cannot undo a newer one. */
const revise =
  (seen: OpenRedemption, fields: Partial<OpenRedemption> | null): Edit =>
  ({ documents: { openRedemptions } }) => {
    if (!openRedemptions.includes(seen)) return {};
    const others = openRedemptions.filter((open) => open !== seen);
    return { documents: { openRedemptions: fields ? [...others, { ...seen, ...fields }] : others } };
  };

const beginTry =
  ({ id: rewardId, title }: Reward): Edit =>
  (snapshot, stamps) => {
    const earlier = openRedemptionOf(snapshot, rewardId);
    if (earlier?.outcome === 'paid') return {};
    const key = earlier?.key ?? stamps.newId();
    const open: OpenRedemption = { key, rewardId, title, sentAt: stamps.now(), outcome: 'unknown' };
    awaited.add(open);
    const others = snapshot.documents.openRedemptions.filter((other) => other !== earlier);
    return { documents: { openRedemptions: [...others, open] } };
  };

/** The debit shows at once, in case no pull gets through; the server's own entry then takes its place. */
const takeReceipt =
  (key: string, redemption: Redemption): Edit =>
  ({ documents, records }): Change => {
    const { id, cost, title, createdAt } = redemption;
    const debit: PointEntry = { id, amount: -cost, source: 'redemption', refId: id, title, createdAt };
    const isHeld = records.pointEntries.some((entry) => awardKey(entry) === awardKey(debit));
    const others = (documents.redemptions ?? []).filter((other) => other.id !== id);
    // A slow reply must not reopen what a sync has since shown to be closed.
    const closed = documents.redemptions?.find((other) => other.id === id && other.status !== 'requested');
    return {
      write: isHeld || redemption.status === 'cancelled' ? [] : [rowOf('pointEntries', debit, 'synced')],
      documents: {
        redemptions: [closed ?? redemption, ...others],
        openRedemptions: documents.openRedemptions.map((open) =>
          open.key === key ? { ...open, outcome: 'paid', redemptionId: id } : open,
        ),
      },
    };
  };

/** Buys the reward at the cost that she confirmed. If this rejects, its open redemption says what is known. */
export async function redeem(replica: Replica, api: ApiClient, reward: Reward, timeZone?: string): Promise<Redemption> {
  await replica.apply(beginTry(reward));
  const open = openRedemptionOf(replica.snapshot(), reward.id);
  if (!open) throw new ApiError('conflict');
  try {
    const redemption = await api<Redemption>(`/rewards/${encodeURIComponent(reward.id)}/redeem`, {
      method: 'POST',
      headers: { 'Idempotency-Key': open.key },
      body: { cost: reward.cost, timeZone },
    });
    await replica.apply(takeReceipt(open.key, redemption));
    return redemption;
  } catch (error) {
    if (isRefusal(error)) await replica.apply(revise(open, { outcome: 'unpaid' }));
    throw error;
  } finally {
    awaited.delete(open);
  }
}

const takeAbsence =
  (open: OpenRedemption): Edit =>
  (snapshot, stamps) => {
    if (open.outcome === 'unknown') return revise(open, { outcome: 'unpaid' })(snapshot, stamps);
    const isSpent = open.outcome === 'dismissed' && !mayStillArrive(open.sentAt, stamps.now());
    return isSpent ? revise(open, null)(snapshot, stamps) : {};
  };

/** Asks what became of each key without a receipt. It never sends one again: only she does. True if any was paid. */
export async function findLostRedemptions(replica: Replica, api: ApiClient): Promise<boolean> {
  const lost = replica
    .snapshot()
    .documents.openRedemptions.filter((open) => open.outcome !== 'paid' && !awaited.has(open));
  let foundAny = false;
  for (const open of lost) {
    const [redemption] = await api<Redemption[]>(`/redemptions?key=${encodeURIComponent(open.key)}`);
    await replica.apply(redemption ? takeReceipt(open.key, redemption) : takeAbsence(open));
    foundAny ||= Boolean(redemption);
  }
  return foundAny;
}

/** She has seen the outcome. An unpaid key is kept for a while, since its request may yet arrive. */
export function acknowledgeRedemption(open: OpenRedemption): Edit {
  return revise(open, open.outcome === 'paid' ? null : { outcome: 'dismissed' });
}
