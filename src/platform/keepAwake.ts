import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A refusal, as in battery saver, is harmless. */
export function keepScreenAwake(): () => void {
  holds += 1;
  const tag = `screen-${holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => undefined);
  // A lock that is still being granted must be released after that, or it would stay for good.
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
