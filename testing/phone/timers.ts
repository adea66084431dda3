const timers: NodeJS.Timeout[] = [];

// Noted, so that they can end with the app, and unreferenced, so that one set while it closes cannot keep Jest running.
for (const name of ['setTimeout', 'setInterval'] as const) {
  const start = globalThis[name];
  const tracked = (...args: Parameters<typeof start>) => {
    const timer = start(...args).unref();
    timers.push(timer);
    return timer;
  };
  Object.assign(globalThis, { [name]: Object.assign(tracked, start) });
}

export function clearTimers(): void {
  timers.splice(0).forEach(clearTimeout);
}
