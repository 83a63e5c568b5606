import type {BuildOptions} from 'esbuild';

/** Deploy uploads only functions/, so domain/ and the small libraries are bundled in. */
export const functionsBundle = (folder: string) =>
  ({
    entryPoints: ['functions/src/index.ts'],
    outdir: `${folder}/lib`,
    outExtension: {'.js': '.mjs'},
    external: ['firebase-admin', 'firebase-functions'],
    bundle: true,
    splitting: true,
    metafile: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
  }) satisfies BuildOptions;
