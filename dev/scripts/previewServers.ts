import path from 'node:path';

import { context as createEsbuildContext } from 'esbuild';

import { buildStreetMap } from './buildStreetMap';
import { PREVIEW_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './prerequisites';
import type { Script } from './runScript';

export const PREVIEW_PORT = 8081;

/** Starts Metro, which reloads the preview on each edit. Resolves with its URL. */
export async function startPreviewDevServer(script: Script, demoLink: string): Promise<string> {
  buildStreetMap();
  await script.startServer(
    ['expo', 'start', '--web', '--localhost', '--port', String(PREVIEW_PORT)],
    /Waiting on http/,
    { cwd: PREVIEW_DIRECTORY, env: { EXPO_PUBLIC_DEMO_INVITATION_LINK: demoLink } },
  );
  return `http://localhost:${PREVIEW_PORT}`;
}

/** Exports the preview and serves it on a free loopback port. Resolves with its URL. */
export async function servePreviewExport(script: Script): Promise<string> {
  buildStreetMap();
  await script.runCommand(['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
  });

  const outputDirectory = path.join(PREVIEW_DIRECTORY, 'dist');
  const esbuildContext = await createEsbuildContext({});
  const { port } = await esbuildContext.serve({
    host: LOOPBACK_HOST,
    port: 0,
    servedir: outputDirectory,
    fallback: path.join(outputDirectory, 'index.html'),
  });
  return `http://${LOOPBACK_HOST}:${port}`;
}
