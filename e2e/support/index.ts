export { expect } from '@playwright/test';
export { auditScreen } from './audit';
export { openApp, setOffline, setReachable, signIn } from './device';
export { test } from './fixtures';
export { shoot } from './shoot';
export { doubleTap } from './taps';
