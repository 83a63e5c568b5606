import {execFileSync, spawnSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import app from '../../app.json';
import {fonts} from '../../src/styles/tokens';

const root = join(__dirname, '../..');
const read = path => readFileSync(join(root, path), 'utf8');
const captures = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(match => match[1])),
];

const gradle = read('android/app/build.gradle');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const activity = read('android/app/src/main/java/app/highpost/MainActivity.kt');
const application = read(
  'android/app/src/main/java/app/highpost/MainApplication.kt',
);
const xcodeProject = read('ios/Highpost.xcodeproj/project.pbxproj');
const infoPlist = read('ios/Highpost/Info.plist');
const sceneDelegate = read('ios/Highpost/SceneDelegate.swift');

describe('both projects', () => {
  it('share one id and one version', () => {
    expect(captures(gradle, /(?:applicationId|namespace) "(.+)"/g)).toEqual([
      'app.highpost',
    ]);
    expect(
      captures(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g),
    ).toEqual(['app.highpost']);
    expect(captures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
      gradle.match(/versionName "(.+)"/)[1],
    ]);
  });

  it('start the component that app.json names', () => {
    expect(activity).toContain(
      `getMainComponentName(): String = "${app.name}"`,
    );
    expect(sceneDelegate).toContain(`withModuleName: "${app.name}"`);
  });

  it('load the development entry in debug builds only', () => {
    expect(application).toContain(
      'if (BuildConfig.DEBUG) "dev/phone/index" else "index"',
    );
    expect(sceneDelegate).toMatch(
      /#if DEBUG\s+.*"dev\/phone\/index"\)\s+#else/,
    );
    expect(
      captures(
        xcodeProject,
        /ENTRY_FILE = dev\/phone\/index\.js;.*?name = (\w+);/gs,
      ),
    ).toEqual(['Debug']);
  });

  it('open the same links', () => {
    expect(captures(manifest, /android:scheme="(\w+)"/g)).toEqual([
      'highpost',
      'https',
    ]);
    expect(infoPlist).toMatch(
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>highpost</,
    );
    expect(manifest).toMatch(
      /autoVerify="true".*android:host="\$\{linkHost\}"/s,
    );
    expect(read('ios/Highpost/Highpost.entitlements')).toContain(
      'applinks:$(LINK_HOST)',
    );
  });

  it('never ask for precise location', () => {
    expect(manifest).toMatch(/ACCESS_FINE_LOCATION"\s+tools:node="remove"/);
    expect(infoPlist).toMatch(
      /NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/,
    );
  });

  it('hold no template leftovers and no signing key', () => {
    const files = execFileSync('git', ['ls-files', 'android', 'ios'], {
      cwd: root,
      encoding: 'utf8',
    })
      .trim()
      .split('\n');
    const unwanted =
      /hello ?(world|app)|org\.reactjs|LaunchScreen\.|signingConfigs\.debug|\.(keystore|jks)\b/i;
    expect(files).toContain('ios/Podfile');
    expect(
      files.filter(path => unwanted.test(path) || unwanted.test(read(path))),
    ).toEqual([]);
  });
});

describe('the iOS project', () => {
  it.each(Object.values(fonts))('bundles and registers %s', font => {
    expect(xcodeProject).toContain(`${font}.ttf in Resources */,`);
    expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
  });

  it('has a 1024-pixel icon without alpha', () => {
    const png = readFileSync(
      join(root, 'ios/Highpost/Images.xcassets/AppIcon.appiconset/icon.png'),
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      isPlainRgb: png[25] === 2,
    };
    expect(header).toEqual({width: 1024, height: 1024, isPlainRgb: true});
  });

  it.each([
    {build: 'Debug', linkHost: '', installed: 'unset.invalid', stops: false},
    {build: 'Release', linkHost: '', installed: 'unset.invalid', stops: true},
    {build: 'Release', linkHost: '', installed: '', stops: true},
    {
      build: 'Release',
      linkHost: 'b.example',
      installed: 'a.example',
      stops: true,
    },
    {
      build: 'Release',
      linkHost: 'a.example',
      installed: 'a.example',
      stops: false,
    },
  ])(
    '$build with host "$linkHost" and pods for "$installed" stops: $stops',
    ({build, linkHost, installed, stops}) => {
      const checkout = mkdtempSync(join(tmpdir(), 'highpost-'));
      const SRCROOT = join(checkout, 'ios');
      mkdirSync(SRCROOT);
      writeFileSync(
        join(checkout, 'app.settings.json'),
        JSON.stringify({linkHost}, null, 2),
      );
      const {status, stderr} = spawnSync(
        'sh',
        [join(root, 'ios/require-link-host.sh')],
        {
          env: {
            ...process.env,
            SRCROOT,
            CONFIGURATION: build,
            LINK_HOST: installed,
          },
          encoding: 'utf8',
        },
      );
      rmSync(checkout, {recursive: true});
      expect(status).toBe(stops ? 1 : 0);
      expect(stderr.includes('linkHost')).toBe(stops);
    },
  );
});
