import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';

import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './prerequisites';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const READY_TIMEOUT_MS = 180_000;
const OUTPUT_LIMIT_CHARACTERS = 10_000;

const CHILD_ENVIRONMENT = {
  ...process.env,
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo rewrites tsconfig.json and .gitignore.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  METADATA_SERVER_DETECTION: 'none',
};

type CommandOptions = { cwd?: string; env?: Partial<NodeJS.ProcessEnv> };

/** Starts child processes, all of which are stopped when the script ends. */
export interface Script {
  /** Runs `command` on this terminal to its end. Rejects unless it exits with code 0. */
  runCommand(command: string[], options?: CommandOptions): Promise<void>;
  /**
   * Resolves with the first match of `readyPattern` in the output of `command`. If the process
   * exits by itself, its output is printed and the script fails.
   */
  startServer(command: string[], readyPattern: RegExp, options?: CommandOptions): Promise<string>;
  /** Never resolves: the script ends on Ctrl-C. */
  waitForInterrupt(): Promise<never>;
}

/** Runs `main`, then stops every child process and exits: with code 1 if `main` rejected. */
export function runScript(main: (script: Script) => Promise<void>): void {
  const stopFunctions = new Map<ChildProcess, () => void>();
  let isExiting = false;

  async function exit(exitCode: number, error?: unknown): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(error instanceof ScriptError ? error.message : error);
    // In reverse order, so that a client stops before its server.
    for (const [child, stop] of [...stopFunctions].reverse()) {
      if (!stopFunctions.has(child)) continue;
      stop();
      await once(child, 'exit');
    }
    process.exit(exitCode);
  }

  function spawnChild(
    command: string[],
    options: Omit<SpawnOptions, 'env'> & CommandOptions,
  ): ChildProcess {
    const [executable = '', ...commandArguments] = command;
    const env = { ...CHILD_ENVIRONMENT, ...options.env };
    const child = spawn(executable, commandArguments, { cwd: ROOT_DIRECTORY, ...options, env });
    const { pid } = child;
    child.once('error', (error) => void exit(1, error));
    child.once('exit', () => stopFunctions.delete(child));
    // A negative pid addresses the process group of a detached child.
    if (pid) stopFunctions.set(child, () => process.kill(options.detached ? -pid : pid, 'SIGINT'));
    return child;
  }

  const script: Script = {
    async runCommand(command, options) {
      const child = spawnChild(command, { ...options, stdio: 'inherit' });
      const [exitCode] = await once(child, 'exit');
      if (exitCode !== 0) throw new ScriptError(`"${command.join(' ')}" exited with ${exitCode}.`);
    },

    startServer(command, readyPattern, options) {
      const child = spawnChild(command, { ...options, stdio: 'pipe', detached: true });
      let output = '';
      const fail = (reason: string): void =>
        void exit(1, new ScriptError(`${output}\n"${command.join(' ')}" ${reason}.`));
      const timer = setTimeout(fail, READY_TIMEOUT_MS, `was not ready in ${READY_TIMEOUT_MS} ms`);
      child.once('exit', (exitCode) => fail(`exited with ${exitCode}`));

      return new Promise((resolve) => {
        function handleOutput(chunk: Buffer): void {
          output = (output + chunk.toString()).slice(-OUTPUT_LIMIT_CHARACTERS);
          const match = readyPattern.exec(output);
          if (!match) return;
          clearTimeout(timer);
          resolve(match[0]);
        }
        child.stdout?.on('data', handleOutput);
        child.stderr?.on('data', handleOutput);
      });
    },

    waitForInterrupt: () => new Promise(() => {}),
  };

  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => void exit(128 + constants.signals[signal]));
  }
  main(script).then(
    () => exit(0),
    (error: unknown) => exit(1, error),
  );
}
