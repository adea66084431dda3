import path from 'node:path';

export const ROOT = path.join(__dirname, '..', '..');
export const DIST = path.join(ROOT, 'dist');
export const WEB_DIR = path.join(DIST, 'web');
export const SERVER_DIR = path.join(DIST, 'server');
