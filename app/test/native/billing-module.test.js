// Holds the billing module's native sources to what React Native's codegen generates. Nothing is compiled.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {mkdtempSync, readdirSync, readFileSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {join} = require('node:path');
const {after, before, test} = require('node:test');
const {codegenConfig} = require('../../modules/store-billing/package.json');
const {createStoreModule} = require('../support/store-module');

const MODULE = join(__dirname, '../../modules/store-billing');
const output = mkdtempSync(join(tmpdir(), 'bidfinder-'));

const readAll = (folder, ending) =>
  readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith(ending))
    .map(file => readFileSync(join(folder, file), 'utf8'))
    .join('\n');
const findAll = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const squeezed = text => text.replace(/\s+/g, ' ').trim();

const kotlin = readAll(join(MODULE, 'android/src'), '.kt');
const bridge = readAll(MODULE, '.mm');
const swift = readAll(MODULE, '.swift');
let java, header;

before(() => {
  const flags = ['--path', MODULE, '--source', 'library', '--outputPath', output];
  execFileSync(process.execPath, [require.resolve('react-native/cli.js'), 'codegen', ...flags], {
    cwd: join(__dirname, '../..'),
  });
  java = readAll(output, 'NativeStoreBillingSpec.java');
  header = readAll(output, join(codegenConfig.name, `${codegenConfig.name}.h`));
});
after(() => rmSync(output, {recursive: true}));

test('Kotlin overrides every generated method with the same parameters, and emits the event', () => {
  const generated = findAll(java, /public abstract void (.+);/g).map(signature =>
    signature.replace(/(\w+) (\w+)/g, '$2: $1').replaceAll('boolean', 'Boolean'),
  );
  const written = findAll(kotlin, /override fun (\w+\([^)]*\))/g).map(signature =>
    squeezed(signature).replace('( ', '(').replace(', )', ')'),
  );
  assert.equal(generated.length, 6);
  assert.deepEqual(
    generated.filter(signature => !written.includes(signature)),
    [],
  );
  assert.ok(kotlin.includes(/protected final void (emit\w+\(\))/.exec(java)[1]));
  assert.deepEqual(
    new Set(findAll(kotlin, /^package (.+)$/gm)),
    new Set([codegenConfig.android.javaPackageName]),
  );
});

test('Objective-C++ implements every generated method with the same parameters, and emits the event', () => {
  const [protocol] = /@protocol[^]+?@end/.exec(header);
  const generated = findAll(protocol, /^- ([^;]+);/gm).map(squeezed);
  const written = findAll(bridge, /^- ([^{]+)\{/gm).map(squeezed);
  assert.equal(generated.length, 6);
  assert.deepEqual(
    generated.filter(signature => !written.includes(signature)),
    [],
  );
  for (const name of findAll(header, /\b(NativeStoreBilling\w+|emitOn\w+)/g)) {
    assert.match(bridge, new RegExp(`\\b${name}\\b`));
  }
  const [, moduleName] = /NAME = "(\w+)"/.exec(java);
  assert.ok(bridge.includes(`@implementation ${codegenConfig.ios.modulesProvider[moduleName]} `));
  assert.ok(bridge.includes(`return @"${moduleName}";`));
});

test('Swift exposes exactly the selectors that the bridge sends', () => {
  const sent = findAll(bridge, /\[_store (.+)\];/g).map(
    call => call.match(/\w+:/g)?.join('') ?? call,
  );
  const exposed = [...swift.matchAll(/@objc\(([\w:]+)\)\s+public func \w+\(([^{]*)\) \{/g)];
  assert.deepEqual(exposed.map(([, selector]) => selector).sort(), sent.sort());
  for (const [, selector, parameters] of exposed) {
    assert.equal(parameters.split(':').length, selector.split(':').length, selector);
  }
  for (const method of findAll(java, /public abstract void (\w+)/g)) {
    assert.ok(
      sent.some(selector => selector.startsWith(`${method}:`)),
      method,
    );
  }
});

test("the tests' stand-in has every generated method", () => {
  const standIn = createStoreModule();
  assert.deepEqual(
    findAll(java, /public abstract void (\w+)/g).filter(method => !standIn[method]),
    [],
  );
});

test('Android takes the plain billing library, sends an offer token and never consumes', () => {
  const gradle = readFileSync(join(MODULE, 'android/build.gradle'), 'utf8');
  assert.deepEqual(findAll(gradle, /"com\.android\.billingclient:([\w-]+):/g), ['billing']);
  assert.match(kotlin, /setOfferToken\(/);
  assert.doesNotMatch(kotlin, /consume/i);
});
