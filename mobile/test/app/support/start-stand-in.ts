import { fork } from 'node:child_process';
import { join } from 'node:path';

/** Starts the in-memory server. It ends by itself when jest does. */
export default async function startStandIn() {
  const standIn = fork(join(__dirname, '../../../../server/test/support/stand-in.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  process.env.STAND_IN_URL = await new Promise<string>((resolve, reject) => {
    standIn
      .once('message', resolve)
      .once('exit', () => reject(new Error('The stand-in server did not start')));
  });
  standIn.unref();
  standIn.channel?.unref();
}
