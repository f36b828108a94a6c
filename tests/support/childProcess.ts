import { once } from 'node:events';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Resolves to the first match of `pattern` in the child's output. Rejects if it exits first. */
export function waitForOutput(child, pattern) {
  return new Promise((resolve, reject) => {
    let output = '';
    let match = null;

    function handleData(data) {
      if (match) return;
      output += data;
      match = pattern.exec(output);
      if (match) resolve(match);
    }

    child.stdout.on('data', handleData);
    child.stderr.on('data', handleData);
    child.on('close', () =>
      reject(new Error(`The process exited before printing ${pattern}:\n${output}`)),
    );
  });
}

export async function stopProcess(child, signal) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}
