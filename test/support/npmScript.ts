import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs `npm run <scriptName>` as an operator would, and collects its standard output. */
export function startNpmScript(scriptName, environment) {
  const child = spawn('npm', ['run', '--silent', scriptName], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  // `close` follows only once every process that holds the pipe has exited, not npm alone.
  const closing = once(child, 'close');
  const outputLines = [];
  createInterface(child.stdout).on('line', line => outputLines.push(line));

  /** Sends SIGTERM to npm only, and resolves to its exit code or signal. */
  async function stopScript() {
    child.kill('SIGTERM');
    const [exitCode, signal] = await closing;
    return exitCode ?? signal;
  }
  return { outputLines, stopScript };
}
