import {execFile} from 'node:child_process';
import {mkdir, readFile, stat} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {dirname, join, relative} from 'node:path';
import {promisify} from 'node:util';
import {metafile} from './buildFunctions.mjs';
import {runCommand} from './runCommand';

const run = promisify(execFile);
const OUT = '.cache/bundle';
const MOST_BYTECODE = 6_500_000;

const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: 'linux64-bin/hermesc',
};
const fromReactNative = createRequire(
  createRequire(import.meta.url).resolve('react-native/package.json'),
);
const hermesc = join(
  dirname(fromReactNative.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC[process.platform] ?? '',
);

function mustShipOnlySource(bundle: string, sources: string[]) {
  const strays = sources
    .map(source => relative('.', source))
    .filter(path => /^(dev|test|bench)[\\/]/.test(path));
  if (strays.length > 0) {
    throw new Error(
      `The ${bundle} bundle holds development code: ${strays.join(', ')}.`,
    );
  }
}

await runCommand(async () => {
  mustShipOnlySource('functions', Object.keys(metafile.inputs));
  console.log('functions: bundled');
  await mkdir(OUT, {recursive: true});
  for (const platform of ['ios', 'android']) {
    const script = join(OUT, `${platform}.js`);
    await run('react-native', [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${script}`,
      `--sourcemap-output=${script}.map`,
    ]);
    const {sections} = JSON.parse(await readFile(`${script}.map`, 'utf8')) as {
      sections: {map: {sources: string[]}}[];
    };
    mustShipOnlySource(
      platform,
      sections.flatMap(({map}) => map.sources),
    );
    // The flags of a release build: with a source map, debug information stays out of the bytecode.
    await run(hermesc, [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${script}.hbc`,
      script,
    ]);
    const {size} = await stat(`${script}.hbc`);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
    if (size > MOST_BYTECODE) {
      throw new Error(
        `The ${platform} bytecode is over ${MOST_BYTECODE / 1e6} MB.`,
      );
    }
  }
});
