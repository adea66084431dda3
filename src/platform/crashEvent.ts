import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

/** The names of the app's own script on Android, on iOS and in a browser. */
const BUNDLE = /(?:^|[/ ])(index\.android\.bundle|main\.jsbundle|index-[0-9a-f]{32}\.js)$/;
const FUNCTION_NAME = /^[\w$.<>]{1,80}$/;
const ERROR_NAME = /^[A-Za-z]{0,40}Error$/;

/** The lines of a message can pass for frames, so only a place in our own script is kept. */
function safeFrames({ filename = '', function: name = '', lineno, colno }: StackFrame): StackFrame[] {
  const bundle = BUNDLE.exec(filename)?.[1];
  if (!bundle) return [];
  return [{ filename: `app:///${bundle}`, function: FUNCTION_NAME.test(name) ? name : '?', lineno, colno }];
}

function safeException({ type = '', stacktrace, mechanism }: Exception): Exception {
  return {
    type: ERROR_NAME.test(type) ? type : 'Error',
    // Any message might quote a note or an address.
    value: 'Message withheld',
    stacktrace: { frames: stacktrace?.frames?.flatMap(safeFrames) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Builds the report afresh from the few fields that may leave the phone. What is not an error is dropped. */
export function safeEvent({ exception, event_id, timestamp, level, release }: ErrorEvent): ErrorEvent | null {
  if (!exception?.values?.length) return null;
  return {
    type: undefined,
    platform: 'javascript',
    event_id,
    timestamp,
    level,
    release,
    tags: { os: Platform.OS },
    exception: { values: exception.values.map(safeException) },
  };
}
