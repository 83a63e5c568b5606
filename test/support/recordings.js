import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {autoType, csvParse} from 'd3-dsv';
import {once} from 'es-toolkit';
import {recordedLeagues} from '../../dev/feed/recordings';

const root = process.env.FEED_RECORDINGS;

/** Without FEED_RECORDINGS these tests are counted as skipped. */
export const describeRecorded = (name, tests) =>
  (root ? describe : describe.skip)(`${name} (needs FEED_RECORDINGS)`, tests);

export const recordings = once(() => recordedLeagues(root));

function textOf(path) {
  const bytes = readFileSync(join(root, path));
  return String(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

export const published = name =>
  csvParse(textOf(`expected/${name}.csv`), autoType);

export const sample = name => JSON.parse(textOf(`samples/${name}`));

export const sampleLines = name =>
  textOf(`samples/${name}`)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
