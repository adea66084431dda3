/** The desk's calls to the admin API. */
import type { Claim, ErrorAnswer } from '../src/rules';

const TOKEN = 'desk-token';
const TIMEOUT_MS = 15_000;
const CLAIMS = '/api/admin/redemptions';

export const FIRST_PAGE = `${CLAIMS}?status=requested&limit=20`;

/** The server does not take the token. */
export class LockedOut extends Error {}

export const hasToken = (): boolean => sessionStorage.getItem(TOKEN) !== null;
export const keepToken = (token: string): void => sessionStorage.setItem(TOKEN, token);
export const forgetToken = (): void => sessionStorage.removeItem(TOKEN);

async function call(method: 'GET' | 'POST', address: string): Promise<Response> {
  const token = sessionStorage.getItem(TOKEN) ?? '';
  const wrongToken = new LockedOut('That is not this server’s admin token.');
  // A header can carry nothing else.
  if (!/^[ -~]+$/.test(token)) throw wrongToken;

  const request = { method, headers: { authorization: `Bearer ${token}` }, signal: AbortSignal.timeout(TIMEOUT_MS) };
  const response = await fetch(address, request).catch(() => {
    const remedy =
      method === 'POST'
        ? 'Find the code again to see whether it went through.'
        : 'Check the connection, then try again.';
    throw new Error(`The server did not answer. ${remedy}`);
  });
  if (response.ok) return response;
  if (response.status === 401) throw wrongToken;
  if (response.status === 404 && method === 'GET') {
    throw new LockedOut('The desk is off, because the server was started without an ADMIN_TOKEN.');
  }
  const refusal: Partial<ErrorAnswer> = await response.json().catch(() => ({}));
  throw new Error(refusal.message ?? `The server answered ${response.status}. Try again.`);
}

export async function findClaim(code: string): Promise<Claim> {
  const [claim]: Claim[] = await (await call('GET', `${CLAIMS}?${new URLSearchParams({ claimCode: code })}`)).json();
  if (claim) return claim;
  throw new Error(`No claim has the code “${code}”. A code has 10 letters and digits, and never 0, O, 1, I or L.`);
}

export async function closeClaim({ id }: Claim, action: 'fulfil' | 'cancel'): Promise<Claim> {
  return (await call('POST', `${CLAIMS}/${id}/${action}`)).json();
}

export async function readPage(address: string): Promise<{ claims: Claim[]; next?: string }> {
  const response = await call('GET', address);
  return { claims: await response.json(), next: /<(.+)>; rel="next"/.exec(response.headers.get('link') ?? '')?.[1] };
}
