// What can be checked of the Android and Xcode projects with no SDK.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {existsSync, readdirSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {before, test} = require('node:test');
const {parse: parseProject} = require('@bacons/xcode/json');

const APP = join(__dirname, '../..');
const read = path => readFileSync(join(APP, path), 'utf8');
const readPlist = async path => (await import('plist')).parse(read(path));
const assertExist = paths =>
  assert.deepEqual(
    paths.filter(path => !existsSync(path)),
    [],
  );
const FONTS = readdirSync(join(APP, 'src/assets/fonts')).sort();

let config;
before(() => {
  config = JSON.parse(
    execFileSync(process.execPath, [require.resolve('react-native/cli.js'), 'config'], {cwd: APP}),
  );
});

test('every path that Gradle names exists', () => {
  const paths = ['settings.gradle', 'build.gradle', 'app/build.gradle'].flatMap(file =>
    [...read(`android/${file}`).matchAll(/(?:file|includeBuild)\(["']([^"']+)["']\)/g)].map(
      ([, path]) => join(APP, 'android', file, '..', path),
    ),
  );
  assert.ok(paths.length >= 8);
  assertExist(paths);
});

test('every Android resource that is named is defined', () => {
  const resources = join(APP, 'android/app/src/main/res');
  const files = readdirSync(resources, {recursive: true}).filter(file => file.includes('.'));
  const xml = [...files.filter(file => file.endsWith('.xml')), '../AndroidManifest.xml']
    .map(file => readFileSync(join(resources, file), 'utf8'))
    .join('');
  const defined = [
    ...files.map(file => file.replace(/(-[\w-]+)?\/(\w+)\..*/, '/$2')),
    ...[...xml.matchAll(/<(string|color|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  const named = [...xml.matchAll(/@(\w+\/\w+)/g)]
    .map(([, name]) => name)
    .filter(name => !name.includes('/abc_'));
  assert.ok(named.includes('mipmap/ic_launcher'));
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('the Xcode project parses, names only files that exist, and ships the fonts', async () => {
  const {objects} = parseProject(read('ios/BidFinder.xcodeproj/project.pbxproj'));
  const ofKind = kind => Object.values(objects).filter(({isa}) => isa === kind);
  // CocoaPods writes its own files when it installs.
  const files = ofKind('PBXFileReference').filter(
    ({sourceTree, path}) => sourceTree === '<group>' && !path.includes('Pods-'),
  );
  const settings = ofKind('XCBuildConfiguration').flatMap(({buildSettings}) => [
    buildSettings.INFOPLIST_FILE,
    buildSettings.SWIFT_OBJC_BRIDGING_HEADER,
  ]);
  assertExist(
    [...files.map(({path}) => path), ...settings.filter(Boolean)].map(path =>
      join(APP, 'ios', path),
    ),
  );

  const shipped = ofKind('PBXResourcesBuildPhase')[0].files.map(
    id => objects[objects[id].fileRef].name,
  );
  assert.deepEqual(shipped.filter(name => name.endsWith('.ttf')).sort(), FONTS);
  assert.ok(shipped.includes('PrivacyInfo.xcprivacy'));
  assert.deepEqual((await readPlist('ios/BidFinder/Info.plist')).UIAppFonts.sort(), FONTS);
  assert.equal((await readPlist('ios/BidFinder/PrivacyInfo.xcprivacy')).NSPrivacyTracking, false);
});

test('the iOS app starts from a scene whose delegate exists', async () => {
  const {UISceneConfigurations} = (await readPlist('ios/BidFinder/Info.plist'))
    .UIApplicationSceneManifest;
  const [{UISceneDelegateClassName: name}] =
    UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.match(
    read('ios/BidFinder/AppDelegate.swift'),
    new RegExp(`class ${name.split('.')[1]}: .*UIWindowSceneDelegate[^]+startReactNative`),
  );
});

test('an iOS release build stops unless the server is https', () => {
  const {objects} = parseProject(read('ios/BidFinder.xcodeproj/project.pbxproj'));
  const [guard] = Object.values(objects)
    .find(({name}) => name?.startsWith('Bundle React'))
    .shellScript.split('WITH_ENVIRONMENT');
  const run = (CONFIGURATION, BIDFINDER_SERVER_URL) =>
    execFileSync('/bin/sh', ['-c', guard], {env: {CONFIGURATION, BIDFINDER_SERVER_URL}});
  run('Debug', '');
  run('Release', 'https://bids.example');
  assert.throws(() => run('Release', ''));
  assert.throws(() => run('Release', 'http://bids.example'));
});

test('every native library autolinks on both platforms, and the Podfile finds its scripts', () => {
  const linked = Object.values(config.dependencies);
  for (const name of [
    '@bugsnag/react-native',
    '@react-native-documents/picker',
    'react-native-webview',
    'react-native-screens',
    'store-billing',
  ]) {
    assert.ok(config.dependencies[name], name);
  }
  assertExist(
    linked.flatMap(({platforms}) => [platforms.ios.podspecPath, platforms.android.sourceDir]),
  );
  assertExist([join(config.reactNativePath, 'scripts/react_native_pods.rb')]);
  assert.equal(config.project.android.packageName, 'com.federalbidfinder.app');
});

test('the app and its libraries ask for no permission beyond network and billing', async () => {
  const folders = [
    join(APP, 'android/app'),
    ...Object.values(config.dependencies).map(({platforms}) => platforms.android.sourceDir),
  ];
  const tags = folders
    .map(folder => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(manifest => readFileSync(manifest, 'utf8').match(/<uses-permission[^>]+>/g) ?? []);
  const nameOf = tag => /name="[\w.]+\.(\w+)"/.exec(tag)[1];
  const removed = tags.filter(tag => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(
    tags.map(nameOf).filter(name => !removed.includes(name) && name !== 'BILLING'),
  );
  assert.deepEqual([...asked].sort(), ['ACCESS_NETWORK_STATE', 'INTERNET']);
  assert.deepEqual(
    Object.keys(await readPlist('ios/BidFinder/Info.plist')).filter(key =>
      key.endsWith('UsageDescription'),
    ),
    [],
  );
});
