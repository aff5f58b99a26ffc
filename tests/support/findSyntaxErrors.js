// Reads `{ "<name>.swift" | "<name>.kt": source }` as JSON from standard input, and prints the
// names that do not parse. It is a separate process because web-tree-sitter uses `import()`, which
// Jest's module loader rejects.
const { readFileSync } = require('node:fs');
const { text: readText } = require('node:stream/consumers');

const { Language, Parser } = require('web-tree-sitter');

async function createParser(grammarPath) {
  return new Parser().setLanguage(await Language.load(readFileSync(grammarPath)));
}

async function printSyntaxErrors() {
  await Parser.init();
  const swift = await createParser(require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'));
  const kotlin = await createParser(
    require.resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'),
  );
  const sources = JSON.parse(await readText(process.stdin));
  const failedNames = Object.keys(sources).filter((name) => {
    const parser = name.endsWith('.swift') ? swift : kotlin;
    return parser.parse(sources[name]).rootNode.hasError;
  });
  console.log(JSON.stringify(failedNames));
}

void printSyntaxErrors();
