import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import typescript from 'typescript';

// The Swift and Kotlin source cannot be compiled without the platform SDKs. These tests check what
// can be checked without them.

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MODULES = [
  { directory: 'ble-advertiser', name: 'BleAdvertiser', kotlinPackage: 'bleadvertiser' },
  { directory: 'uwb-ranging', name: 'UwbRanging', kotlinPackage: 'uwbranging' },
];

function listSourceFiles(directory: string, extension: string): string[] {
  const moduleDirectory = path.join(ROOT_DIRECTORY, 'modules', directory);
  return readdirSync(moduleDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension) && !file.startsWith(path.join('android', 'build')))
    .map((file) => path.join(moduleDirectory, file));
}

function readSource(directory: string, extension: string): string {
  return listSourceFiles(directory, extension)
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

function runNode(nodeArguments: string[], input?: string) {
  const options = { cwd: ROOT_DIRECTORY, encoding: 'utf8', input } as const;
  return JSON.parse(execFileSync(process.execPath, nodeArguments, options));
}

function resolveLinkedModules(platform: 'apple' | 'android'): unknown[] {
  const command = require.resolve('expo/bin/autolinking');
  return runNode([command, 'resolve', '--platform', platform, '--json']).modules;
}

/** Returns the keys of `sources` that have a syntax error. A key ends with its file extension. */
function findSyntaxErrors(sources: Record<string, string>): string[] {
  const script = path.join(__dirname, 'support', 'findSyntaxErrors.js');
  // Without --liftoff-only, V8 spends several seconds optimizing the grammars.
  return runNode(['--liftoff-only', script], JSON.stringify(sources));
}

function findMatches(source: string, pattern: RegExp): string[] {
  const names = [...source.matchAll(pattern)].map((match) => match[1]);
  return [...new Set(names)].sort();
}

/** Maps each `AsyncFunction` to its parameter names, without the trailing promise. */
function parseNativeFunctions(source: string): Record<string, string[]> {
  const definitions = source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\)(.*)/g);
  return Object.fromEntries(
    [...definitions].map(([, name, signature]) => [
      name,
      [...signature.split('->')[0].matchAll(/(\w+): (?!Promise)/g)].map((match) => match[1]),
    ]),
  );
}

function parseInterface(directory: string) {
  const source = readSource(directory, 'index.ts');
  const file = typescript.createSourceFile(
    'index.ts',
    source,
    typescript.ScriptTarget.Latest,
    true,
  );
  const functions: Record<string, string[]> = {};
  const eventNames: string[] = [];

  function visitNode(node: typescript.Node): void {
    if (typescript.isMethodDeclaration(node)) {
      functions[node.name.getText()] = node.parameters.map(({ name }) => name.getText());
    }
    if (typescript.isMethodSignature(node)) eventNames.push(node.name.getText());
    node.forEachChild(visitNode);
  }

  visitNode(file);
  const [moduleName] = findMatches(source, /requireNativeModule<\w+>\('(\w+)'\)/g);
  return { functions, eventNames: eventNames.sort(), moduleName };
}

describe('autolinking', () => {
  it('links both modules on iOS', () => {
    const expectedModules = MODULES.map(({ name }) =>
      expect.objectContaining({
        pods: [expect.objectContaining({ podName: name })],
        modules: [expect.objectContaining({ class: `${name}Module` })],
      }),
    );
    expect(resolveLinkedModules('apple')).toEqual(expect.arrayContaining(expectedModules));
  });

  it('links both modules on Android', () => {
    const expectedModules = MODULES.map(({ name, kotlinPackage }) => {
      const classifier = `expo.modules.${kotlinPackage}.${name}Module`;
      const project = { modules: [expect.objectContaining({ classifier })] };
      return expect.objectContaining({ projects: [expect.objectContaining(project)] });
    });
    expect(resolveLinkedModules('android')).toEqual(expect.arrayContaining(expectedModules));
  });
});

describe('syntax', () => {
  it('finds no error in the Swift and Kotlin source', () => {
    const files = MODULES.flatMap(({ directory }) => [
      ...listSourceFiles(directory, '.swift'),
      ...listSourceFiles(directory, '.kt'),
    ]);
    const sources = Object.fromEntries(files.map((file) => [file, readFileSync(file, 'utf8')]));
    expect(findSyntaxErrors(sources)).toEqual([]);
  });

  it('detects an unbalanced brace in either language', () => {
    const sources = { 'a.swift': 'func stop() {', 'a.kt': 'fun stop() {' };
    expect(findSyntaxErrors(sources)).toEqual(['a.swift', 'a.kt']);
  });
});

describe.each(MODULES)('$name', ({ directory, name }) => {
  const expected = parseInterface(directory);

  describe.each(['.swift', '.kt'])('in %s', (extension) => {
    const source = readSource(directory, extension);

    it('defines the class that autolinking registers', () => {
      expect(source).toMatch(new RegExp(`class ${name}Module ?: Module`));
    });

    it('has the name that TypeScript requires', () => {
      expect(findMatches(source, /\bName\("(\w+)"\)/g)).toEqual([expected.moduleName]);
    });

    it('has the functions and parameters of the TypeScript interface', () => {
      expect(parseNativeFunctions(source)).toEqual(expected.functions);
    });

    it('declares the events of the TypeScript interface', () => {
      const [declaration] = findMatches(source, /\bEvents\((.*)\)/g);
      expect(findMatches(declaration, /"(\w+)"/g)).toEqual(expected.eventNames);
    });

    it('sends the events of the TypeScript interface', () => {
      expect(findMatches(source, /sendEvent\("(\w+)"/g)).toEqual(expected.eventNames);
    });
  });
});
