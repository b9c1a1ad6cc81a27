import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a Fastify server's script in a process of its own, on a free loopback port. */
export async function startServerProcess(scriptPath: string, databaseUrl: string) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', scriptPath], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closing = once(child, 'close');
  const logLines: string[] = [];
  const origin = await new Promise<string>((resolve, reject) => {
    child.on('exit', exitCode =>
      reject(new Error(`${scriptPath} exited with ${String(exitCode)}`))
    );
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address !== undefined) resolve(address);
    });
  });

  /** Resolves to the exit code. */
  async function stopProcess(): Promise<number | null> {
    child.kill('SIGTERM');
    await closing;
    return child.exitCode;
  }
  return { origin, logLines, stopProcess };
}
