import { ApiError, checkedAnswer, type ApiClient } from '../../src/api/client';
import type { Call } from '../../server/testing/client';

/** What happens to a request. One that is `late` times out for the phone and still arrives afterwards. */
export const FATES = ['answered', 'lost', 'replyLost', 'replyLate', 'duplicated', 'late'] as const;
export type Fate = (typeof FATES)[number];

type Packet = (fate: Fate) => Promise<void>;

/** Holds every request until the schedule picks it and its fate. */
export class Network {
  private packets: Packet[] = [];

  /** `server` is asked when a call is made, so a late one still carries the token of its time. */
  constructor(private readonly server: () => Call) {}

  get idle(): boolean {
    return this.packets.length === 0;
  }

  /** `connected` is asked when a call is made and again when its reply comes. */
  client(connected: () => boolean): ApiClient {
    return (path, { method = 'GET', body, headers } = {}) =>
      new Promise((resolve, reject) => {
        if (!connected()) return reject(new ApiError('offline'));
        const payload = body && JSON.stringify(body);
        const call = this.server();
        const send = () => call(`${method} ${path}`, payload, headers);
        const stray = async () => void (await send());

        this.packets.push(async (fate) => {
          if (fate === 'late' || fate === 'duplicated') this.packets.push(stray);
          if (fate === 'late' || fate === 'lost') return reject(new ApiError('timeout'));

          const answer = await send();
          if (answer.status >= 500) throw new Error(`${method} ${path} gave ${answer.status}`);
          const read = async () => checkedAnswer(`${method} ${path}`, answer.body) as never;
          const reply = async () => {
            if (fate === 'replyLost' || !connected()) reject(new ApiError('timeout'));
            else if (answer.status < 300) resolve(read());
            else reject(new ApiError(answer.body.error));
          };
          if (fate === 'replyLate') this.packets.push(reply);
          else await reply();
        });
      });
  }

  async deliver(pick: number, fate: Fate): Promise<void> {
    if (!this.idle) await this.packets.splice(pick % this.packets.length, 1)[0]!(fate);
  }
}
