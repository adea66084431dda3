/** The claim desk: a plain page on which staff honour or cancel a claim code. */
import type { Claim } from '../src/rules';
import { closeClaim, findClaim, FIRST_PAGE, forgetToken, hasToken, keepToken, LockedOut, readPage } from './claims';
import { part, showClaim, showDesk, showProblem, showWaiting } from './view';

let shown: Claim | undefined;
/** The address of each page of waiting claims, up to the one on screen. */
let trail = [FIRST_PAGE];
let nextPage: string | undefined;
let lastTask = Promise.resolve();

function lock(): void {
  forgetToken();
  showDesk(false);
}

/** One at a time, so that a slow answer never replaces a newer one. */
function perform(task: () => Promise<void> | void): void {
  lastTask = lastTask
    .then(() => showProblem(''))
    .then(task)
    .catch((error: Error) => {
      if (error instanceof LockedOut) lock();
      showProblem(error.message);
    });
}

async function turnTo(pages: string[]): Promise<void> {
  const { claims, next } = await readPage(pages.at(-1) ?? FIRST_PAGE);
  if (claims.length === 0 && pages.length > 1) return turnTo(pages.slice(0, -1));
  [trail, nextPage] = [pages, next];
  showWaiting(claims, pages.length, Boolean(next), ({ claimCode }) => perform(() => find(claimCode)));
}

async function find(code: string): Promise<void> {
  // The last person's claim must not stay in view beside a code that was not found.
  part('claim').hidden = true;
  showClaim((shown = await findClaim(code)));
  await turnTo(trail);
}

function close(action: 'fulfil' | 'cancel'): void {
  const seen = shown;
  perform(async () => {
    // A second press finds the claim replaced.
    if (!seen || seen !== shown) return;
    // Another desk may have closed it since it was found, and the server takes a repeat as a success.
    const current = await findClaim(seen.claimCode);
    const isWaiting = current.status === 'requested';
    showClaim((shown = isWaiting ? await closeClaim(current, action) : current), isWaiting);
    part('code').value = '';
    part('code').focus();
    await turnTo(trail);
  });
}

async function open(): Promise<void> {
  await turnTo([FIRST_PAGE]);
  showDesk(true);
}

function onSubmit(form: string, field: string, task: (text: string) => Promise<void>): void {
  part(form).onsubmit = (event) => {
    event.preventDefault();
    const text = part(field).value.trim();
    perform(() => task(text));
  };
}

// The page moves after a click, so the second of a double click could land on Hand over.
document.addEventListener(
  'click',
  (event) => {
    if (event.detail < 2 || !(event.target as Element).closest('button')) return;
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

onSubmit('unlock', 'token', (token) => {
  keepToken(token);
  return open();
});
onSubmit('find', 'code', find);
part('hand-over').onclick = () => close('fulfil');
part('cancel').onclick = () => part<HTMLDialogElement>('confirm').showModal();
part('refund').onclick = () => close('cancel');
part('refresh').onclick = () => perform(() => turnTo(trail));
part('previous').onclick = () => perform(() => turnTo(trail.length > 1 ? trail.slice(0, -1) : trail));
part('next').onclick = () => perform(() => turnTo(nextPage ? [...trail, nextPage] : trail));
part('lock').onclick = () => perform(lock);

showDesk(hasToken());
if (hasToken()) perform(() => turnTo(trail));
