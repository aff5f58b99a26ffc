import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { build } from 'esbuild';
import sirv from 'sirv';

import { buildStreetMap } from './buildStreetMap';
import { PREVIEW_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './prerequisites';
import type { Script } from './runScript';

export const PREVIEW_PORT = 8081;

/** With a cacheable response, the app's frame reuses the bundle that the panel has compiled. */
const CACHE_MAX_AGE_S = 3600;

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
  // Halves what each page parses, in far less time than Metro's minifier.
  await build({
    entryPoints: [path.join(outputDirectory, '**/*.js')],
    outbase: outputDirectory,
    outdir: outputDirectory,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });

  const server = createServer(sirv(outputDirectory, { single: true, maxAge: CACHE_MAX_AGE_S }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return `http://${LOOPBACK_HOST}:${port}`;
}
