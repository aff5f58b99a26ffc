import type { ReleaseBundle } from './releaseBundles';

const MAX_BYTECODE_BYTES = 8_000_000;
const DEMO_PROJECT_ID = 'demo-thataway';
/** Applies to our own modules only: the Firebase SDK and React Native contain these too. */
const EMULATOR_PATTERN = /localhost|127\.0\.0\.1|10\.0\.2\.2|connect\w+Emulator/;

/** Returns one line for each reason why `bundle` must not ship. */
export function listReleaseProblems({ content, bytecodeBytes, modules }: ReleaseBundle): string[] {
  const problems: string[] = [];
  const ownModules = modules.filter(({ path }) => !path.includes('node_modules/'));

  // Guards the checks below against a source map whose paths or sources they cannot read.
  if (!ownModules.some(({ path, source }) => path === 'index.ts' && source !== '')) {
    problems.push('the source map lacks index.ts');
  }
  for (const { path, source } of ownModules) {
    if (path.startsWith('dev/')) problems.push(`${path} is a development module`);
    const emulatorReference = EMULATOR_PATTERN.exec(source)?.[0];
    if (emulatorReference) problems.push(`${path} contains "${emulatorReference}"`);
  }
  if (content.includes(DEMO_PROJECT_ID)) problems.push(`the bundle contains "${DEMO_PROJECT_ID}"`);
  if (bytecodeBytes !== null && bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`the bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
