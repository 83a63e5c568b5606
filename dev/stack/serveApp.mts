import {resolve} from 'node:path';
import {transformAsync} from '@babel/core';
import {
  build,
  createServer,
  preview,
  type InlineConfig,
  type Plugin,
} from 'vite';
import type {Addresses} from '../addresses';

// The libraries keep their browser code in .web files. The app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {exclude: /node_modules|\.cache/},
      code: /useAnimatedStyle|['"]worklet['"]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? source, map: null};
    },
  },
};

/** Serves the browser entry: with live reload, or as a production build. */
export async function serveApp(
  {host, ports, portOffset}: Addresses,
  asBuild: boolean,
) {
  // When its connection drops, Firestore's SDK asks a Google host for a test image.
  const policy = `img-src 'self' data: blob: ${host}:* ${process.env.FEED_URL ? 'https:' : ''}`;
  const listen = {
    host: 'localhost',
    port: ports.app,
    strictPort: true,
    headers: {'Content-Security-Policy': policy},
  };
  const define = {
    global: 'globalThis',
    __DEV__: String(!asBuild),
    PORT_OFFSET: String(portOffset),
  };
  const config: InlineConfig = {
    configFile: false,
    root: 'dev/browser',
    cacheDir: resolve('node_modules/.vite'),
    logLevel: 'error',
    define,
    plugins: [worklets],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions: EXTENSIONS}, transform: {define}},
    },
    build: {outDir: resolve(`.cache/app-${portOffset}`), emptyOutDir: true},
    server: listen,
    preview: listen,
  };
  if (asBuild) {
    await build(config);
    return preview(config);
  }
  return (await createServer(config)).listen();
}
