import {spawnSync} from 'node:child_process';
import {createServer} from 'node:net';
import which from 'which';
import type {Addresses} from '../addresses';

const isFree = (host: string, port: number) =>
  new Promise<boolean>(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });

export async function checkPrerequisites({
  host,
  ports,
}: Addresses): Promise<void> {
  if (!(await which('firebase', {nothrow: true}))) {
    throw new Error(
      'The Firebase CLI is not on your PATH; install it with "npm install -g firebase-tools".',
    );
  }
  // Run, not looked up: macOS has a java on the PATH even when none is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on your PATH; the Firestore emulator needs it, so install JDK 21 or newer.',
    );
  }
  for (const port of Object.values(ports)) {
    if (!(await isFree(port === ports.app ? 'localhost' : host, port))) {
      throw new Error(
        `Port ${port} is in use; stop whatever is listening there, or set PORT_OFFSET=10.`,
      );
    }
  }
}
