import { exportReleaseBundles } from './releaseBundles';
import { listReleaseProblems } from './releaseProblems';

for (const bundle of exportReleaseBundles()) {
  const { platform, modules, bytecodeBytes } = bundle;
  const size =
    bytecodeBytes === null
      ? 'no Hermes compiler for this CPU'
      : `${bytecodeBytes} bytes of bytecode`;
  console.log(`${platform}: ${modules.length} modules, ${size}`);

  for (const problem of listReleaseProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
