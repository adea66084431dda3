import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startScript } from '../testing/server';

test.each(['server', 'standIn'])('the %s command answers from a checkout', async (command) => {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'breast-health-'));
  const server = await startScript(path.join(__dirname, 'run.js'), { DATA_DIR }, [command]);
  try {
    expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
  } finally {
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
});
