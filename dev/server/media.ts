import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {Hono} from 'hono';
import {bodyLimit} from 'hono/body-limit';
import {IMAGE_LIMITS} from '../../domain/limits';
import type {Addresses} from '../addresses';

/** The files behind the local MediaStore, kept where every browser and phone in a session can load them. */
export function localMedia(folder: string, {mediaPrefix}: Addresses) {
  const file = '/media/:owner{[\\w-]+}/:name{[\\w-]+}';
  const remove = (url: string) =>
    rm(join(folder, url.slice(mediaPrefix.length)), {force: true});
  const routes = new Hono()
    .post(
      '/media/:owner{[\\w-]+}',
      bodyLimit({maxSize: IMAGE_LIMITS.megabytes * 2 ** 20}),
      async c => {
        const path = `${c.req.param('owner')}/${randomUUID()}`;
        await mkdir(dirname(join(folder, path)), {recursive: true});
        await writeFile(
          join(folder, path),
          new Uint8Array(await c.req.arrayBuffer()),
        );
        return c.text(mediaPrefix + path);
      },
    )
    .get(file, c =>
      readFile(join(folder, c.req.param('owner'), c.req.param('name'))).then(
        bytes =>
          c.body(new Uint8Array(bytes), 200, {'Content-Type': 'image/jpeg'}),
        () => c.notFound(),
      ),
    )
    .delete(file, c =>
      remove(
        `${mediaPrefix}${c.req.param('owner')}/${c.req.param('name')}`,
      ).then(() => c.json({})),
    );
  return {routes, remove};
}
