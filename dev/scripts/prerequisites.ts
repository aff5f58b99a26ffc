import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

export const LOOPBACK_HOST = '127.0.0.1';

const EXECUTABLES = {
  java: {
    names: ['java'],
    remedy: 'Install Java 17 or later, which the Firestore emulator needs.',
  },
  firebase: { names: ['firebase'], remedy: 'Install it with: npm install -g firebase-tools@14' },
  chromium: {
    names: ['chromium', 'chromium-browser', 'google-chrome'],
    remedy: 'Install Chromium or Google Chrome and add it to PATH.',
  },
};

/** A failure whose message says everything, so `runScript` prints it without a stack trace. */
export class ScriptError extends Error {}

/** Returns the path of a prerequisite on PATH, or throws a `ScriptError` with the remedy. */
export function requireExecutable(prerequisite: keyof typeof EXECUTABLES): string {
  const { names, remedy } = EXECUTABLES[prerequisite];
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new ScriptError(`${prerequisite} is not on PATH. ${remedy}`);
  return executablePath;
}

export function requireFreePort(port: number, purpose: string): Promise<void> {
  const message = `Port ${port} (${purpose}) is in use. Stop the process that holds it and try again.`;
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () => reject(new ScriptError(message)));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve()));
  });
}
