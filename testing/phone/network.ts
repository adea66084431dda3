import { listen, phone, system } from './state';

const connection = () => ({
  type: phone.online ? 'wifi' : 'none',
  isConnected: phone.online,
  isInternetReachable: phone.online,
});

/** Airplane mode, off or on: NetInfo reports it, and the app's calls fail. */
export function setOnline(online: boolean): void {
  phone.online = online;
  system.emit('connection', connection());
}

const calls = {
  configure: jest.fn(),
  addEventListener(listener: (state: unknown) => void) {
    queueMicrotask(() => listener(connection()));
    return listen('connection', listener).remove;
  },
};
export const netInfo = { ...calls, default: calls };

/** The phone's `fetch`. A call that is under way when the app is closed never returns. */
export function phoneFetch(realFetch: typeof fetch): typeof fetch {
  return (input, init) =>
    new Promise((resolve, reject) => {
      if (!phone.online) throw new TypeError('Network request failed');
      let closed = false;
      const closing = listen('close', () => (closed = true));
      realFetch(input, init)
        .then(
          (response) => closed || resolve(response),
          (error) => closed || reject(error),
        )
        .finally(closing.remove);
    });
}

/** Until the next launch, the app's calls to a route such as `DELETE /account` go to `handle`, which may `send` them. */
export function interceptCalls(route: string, handle: (send: () => Promise<Response>) => Promise<Response>): void {
  const send = fetch;
  globalThis.fetch = (address, request) => {
    const called = `${request?.method} ${new URL(String(address)).pathname.replace('/api', '')}`;
    return called === route ? handle(() => send(address, request)) : send(address, request);
  };
}
