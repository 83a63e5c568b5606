import {initializeApp} from 'firebase-admin/app';
import {makeModerator} from '../functions/src/account/users';
import {serverOf} from '../functions/src/shared/server';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const [projectId, handle] = process.argv.slice(2);
  if (!projectId || !handle) {
    throw new Error('Usage: npm run make-moderator -- PROJECT_ID HANDLE');
  }
  await makeModerator(serverOf(initializeApp({projectId}), ''), handle);
  console.log(`${handle} is now a moderator.`);
});
