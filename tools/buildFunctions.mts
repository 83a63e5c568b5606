import {rm} from 'node:fs/promises';
import {build} from 'esbuild';
import {functionsBundle} from './functionsBundle';

await rm('functions/lib', {recursive: true, force: true});

export const {metafile} = await build(functionsBundle('functions'));
