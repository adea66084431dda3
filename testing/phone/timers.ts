const timers: { timer: NodeJS.Timeout; fire: () => void; ms?: number }[] = [];

// Noted, so that they can end with the app, and unreferenced, so that one set while it closes cannot keep Jest running.
for (const name of ['setTimeout', 'setInterval'] as const) {
  const start = globalThis[name];
  const tracked = (...args: Parameters<typeof start>) => {
    const timer = start(...args).unref();
    timers.push({ timer, fire: args[0], ms: args[1] });
    return timer;
  };
  Object.assign(globalThis, { [name]: Object.assign(tracked, start) });
}

export function clearTimers(): void {
  timers.splice(0).forEach(({ timer }) => clearTimeout(timer));
}

/** Gives a function that fires the timer last set for this long, so that a test need not wait for it. */
export const latestTimer = (ms: number): (() => void) => timers.findLast((set) => set.ms === ms)!.fire;
