// ─── startObjectServer ───────────────────────────────────────────────────────
// Runs the in-memory object store in a stack.

import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { startHttpServer } from '../stack/httpServers';
import type { ProcessSupervisor } from '../stack/processSupervisor';
import { MemoryObjectServer } from './memoryObjectServer';

/**
 * With `dataDirectory`, the files are kept between runs as their messages are. Start it before the emulators,
 * so that it stops after their export has replaced that directory.
 */
export async function startObjectServer(supervisor: ProcessSupervisor, dataDirectory?: string): Promise<void> {
  const { objects, handleRequest } = new MemoryObjectServer();
  await startHttpServer(supervisor, 'objectStore', handleRequest);
  if (dataDirectory === undefined) return;

  const objectDirectory = path.join(dataDirectory, 'objects');
  for (const fileName of existsSync(objectDirectory) ? readdirSync(objectDirectory) : [])
    objects.set(decodeURIComponent(fileName), readFileSync(path.join(objectDirectory, fileName)));
  supervisor.addStopFunction(() => {
    // The emulators refuse to import a directory that lacks their own export.
    if (existsSync(dataDirectory)) {
      rmSync(objectDirectory, { recursive: true, force: true });
      mkdirSync(objectDirectory);
      for (const [key, content] of objects) writeFileSync(path.join(objectDirectory, encodeURIComponent(key)), content);
    }
    return Promise.resolve();
  });
}
