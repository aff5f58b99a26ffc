import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'] as const;
const WORK_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/release-bundles');

/** Well-formed, and valid for no account or host. */
const PLACEHOLDER_SETTINGS = {
  APP_IDENTIFIER: 'invalid.placeholder.thataway',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
  EXPO_PUBLIC_LINK_ORIGIN: 'https://placeholder.invalid',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.placeholder',
};

/** The Hermes compiler's only Linux binary is for x64. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export interface ReleaseBundle {
  platform: (typeof PLATFORMS)[number];
  /** Hermes bytecode, or JavaScript where the compiler cannot run. */
  content: Buffer;
  /** Null where the compiler cannot run. */
  bytecodeBytes: number | null;
  /** Every bundled module, by its path from the repository's root. */
  modules: { path: string; source: string }[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readBundle(outputDirectory: string, platform: ReleaseBundle['platform']): ReleaseBundle {
  const { fileMetadata } = readJson<{ fileMetadata: Record<typeof platform, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const content = readFileSync(bundlePath);
  const { sources, sourcesContent } = readJson<{ sources: string[]; sourcesContent: string[] }>(
    `${bundlePath}.map`,
  );
  const modules = sources.map((sourcePath, index) => ({
    path: sourcePath.replace(/^\//, ''),
    source: sourcesContent[index] ?? '',
  }));
  const bytecodeBytes = CAN_COMPILE_BYTECODE ? content.length : null;
  return { platform, content, bytecodeBytes, modules };
}

/** Exports both production bundles from index.ts, in 1 to 4 minutes. Progress goes to stderr. */
export function exportReleaseBundles(): ReleaseBundle[] {
  const outputDirectory = path.join(WORK_DIRECTORY, 'dist');
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', outputDirectory, '--source-maps'],
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', process.stderr, process.stderr],
      env: {
        ...process.env,
        ...PLACEHOLDER_SETTINGS,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        // Metro caches inlined settings in TMPDIR, where a real build must not find placeholders.
        TMPDIR: WORK_DIRECTORY,
      },
    },
  );
  return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
}
