/** Whatever a person typed reaches the page through `textContent` alone. */
import type { Claim } from '../src/rules';

export const part = <Part extends HTMLElement = HTMLButtonElement>(id: string): Part =>
  document.getElementById(id) as Part;

const moment = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });
const when = (instant: string): string => moment.format(new Date(instant));
const points = (count: number): string => `${count} ${count === 1 ? 'point' : 'points'}`;

function write(texts: Record<string, string>): void {
  for (const [id, text] of Object.entries(texts)) part(id).textContent = text;
}

export function showProblem(message: string): void {
  write({ problem: message });
  if (message) part('problem').scrollIntoView({ block: 'nearest' });
}

export function showDesk(isOpen: boolean): void {
  part('unlock').hidden = isOpen;
  part('desk').hidden = part('lock').hidden = !isOpen;
  part('claim').hidden = true;
  for (const id of ['token', 'code']) part(id).value = '';
  part(isOpen ? 'code' : 'token').focus();
}

/** A code that was used earlier must not look like one that was honoured just now. */
function statusOf({ status, closedAt, cost }: Claim, isFresh: boolean): [look: string, words: string] {
  if (status === 'requested') return ['waiting', 'Waiting to be handed over'];
  if (isFresh) return ['done', status === 'fulfilled' ? '✓ Handed over' : `✓ Cancelled, and ${points(cost)} refunded`];
  const outcome = status === 'fulfilled' ? 'Already handed over' : 'Already cancelled and refunded';
  return ['spent', `${outcome}${closedAt ? ` on ${when(closedAt)}` : ''}. This code no longer works.`];
}

export function showClaim(claim: Claim, isFresh = false): void {
  const [look, status] = statusOf(claim, isFresh);
  write({
    status,
    reward: claim.title,
    username: claim.username,
    'claim-code': claim.claimCode,
    cost: points(claim.cost),
    redeemed: when(claim.createdAt),
    instructions: claim.howToCollect,
    consequence: `${claim.username} gets ${points(claim.cost)} back, and the code stops working. This cannot be undone.`,
  });
  part('status').className = look;
  part('actions').hidden = claim.status !== 'requested';
  part('claim').hidden = false;
  part('claim').focus();
}

function rowOf(claim: Claim, onOpen: (claim: Claim) => void): HTMLElement {
  const text = (className: string, textContent: string): HTMLElement =>
    Object.assign(document.createElement('bdi'), { className, textContent });
  const button = Object.assign(document.createElement('button'), { onclick: () => onOpen(claim) });
  button.append(
    text('', claim.title),
    text('code', claim.claimCode),
    text('muted', `${claim.username} · ${when(claim.createdAt)}`),
  );
  const row = document.createElement('li');
  row.append(button);
  return row;
}

export function showWaiting(claims: Claim[], page: number, hasNext: boolean, onOpen: (claim: Claim) => void): void {
  part('waiting').replaceChildren(...claims.map((claim) => rowOf(claim, onOpen)));
  part('nobody').hidden = claims.length > 0;
  part('pages').hidden = page === 1 && !hasNext;
  part('previous').disabled = page === 1;
  part('next').disabled = !hasNext;
  write({ page: `Page ${page}, oldest first` });
}
