import { listReleaseProblems } from './releaseProblems';

const ENTRY_MODULE = { path: 'index.ts', source: 'startPhoneApp();' };
const CLEAN_BUNDLE = {
  content: Buffer.from('bytecode'),
  bytecodeBytes: 8,
  modules: [ENTRY_MODULE],
};

function listProblemsWithModule(path: string, source: string) {
  return listReleaseProblems({ ...CLEAN_BUNDLE, modules: [ENTRY_MODULE, { path, source }] });
}

test('a dev/ module is a problem', () => {
  expect(listProblemsWithModule('dev/fakes/emitter.ts', '')).toEqual([
    'dev/fakes/emitter.ts is a development module',
  ]);
});

test.each(['localhost', '127.0.0.1', '10.0.2.2', 'connectAuthEmulator'])(
  '%s in our own module is a problem',
  (text) => {
    expect(listProblemsWithModule('lib/geo.ts', text)).toEqual([`lib/geo.ts contains "${text}"`]);
  },
);

test('localhost in a library is no problem', () => {
  expect(listProblemsWithModule('node_modules/firebase/dev/auth.js', 'localhost')).toEqual([]);
});

test("the emulators' project id in the bundle is a problem", () => {
  const bundle = { ...CLEAN_BUNDLE, content: Buffer.from('"demo-thataway"') };
  expect(listReleaseProblems(bundle)).toEqual(['the bundle contains "demo-thataway"']);
});

test('a source map without the entry file is a problem', () => {
  expect(listReleaseProblems({ ...CLEAN_BUNDLE, modules: [] })).toEqual([
    'the source map lacks index.ts',
  ]);
});

test.each([
  [8_000_000, 0],
  [8_000_001, 1],
  [null, 0],
])('%s bytes of bytecode give %i problems', (bytecodeBytes, problemCount) => {
  expect(listReleaseProblems({ ...CLEAN_BUNDLE, bytecodeBytes })).toHaveLength(problemCount);
});
