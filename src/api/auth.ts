import type { AuthAnswer } from '@/rules';

import { serverClient } from './connection';

export interface Credentials {
  email: string;
  password: string;
}

interface AuthBodies {
  signup: Credentials;
  signin: Credentials;
  verify: { code: string };
  resend: undefined;
  recover: { email: string };
  reset: { code: string; password: string };
  signout: undefined;
}

/** `token` is the one that the previous step of the flow gave. */
export function callAuth<Step extends keyof AuthBodies>(
  step: Step,
  body: AuthBodies[Step],
  token?: string,
): Promise<AuthAnswer> {
  return serverClient(token)<AuthAnswer>(`/auth/${step}`, { method: 'POST', body });
}
