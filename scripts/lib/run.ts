import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Progress goes to stderr, so that `npm pack` prints the tarball's name alone. */
export function progress(message: string): void {
  console.error(message);
}

export function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a program with its output shown, and says whether it succeeded. */
export async function attempt([program, ...args]: [string, ...string[]]): Promise<boolean> {
  const [exitCode] = await once(spawn(program, args, { stdio: ['inherit', 2, 2] }), 'exit');
  return exitCode === 0;
}

export async function run(command: [string, ...string[]]): Promise<void> {
  if (!(await attempt(command))) stop(`Failed: ${command.join(' ')}`);
}
