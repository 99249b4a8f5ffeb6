import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { PROJECT_ID } from '@/dev/addresses';
import { offlineEnv, writeEmulatorProject, type EmulatorProject } from '@/dev/stack/emulatorProject';

const READY = 'emulators-are-ready';

export interface Emulators {
  logFile: string;
  /** All that the emulators and the functions have logged. */
  log(): string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** With `keepData`, accounts and documents are saved on stopping and loaded at the next start in that folder. */
export async function startEmulators(project: EmulatorProject, keepData: boolean): Promise<Emulators> {
  await writeEmulatorProject(project);
  const logFile = path.join(project.folder, 'emulators.log');
  const log = (): string => stripVTControlCharacters(readFileSync(logFile, 'utf8'));
  const output = await open(logFile, 'w');
  // Holds the hub's locator file and the workers' sockets, whose paths would be too long inside the checkout.
  const temporary = await mkdtemp(path.join(tmpdir(), 'cesto-'));

  // The emulators last as long as `cat`, which ends with our pipe. So the CLI shuts Java down however we end, even
  // when killed. It is detached so that Ctrl-C cannot interrupt it while it saves the data.
  const args = ['emulators:exec', `echo ${READY} && cat`, '--only=auth,firestore,functions', `--project=${PROJECT_ID}`];
  const cli = spawn('firebase', keepData ? [...args, '--import=data', '--export-on-exit'] : args, {
    cwd: project.folder,
    detached: true,
    stdio: ['pipe', output.fd, output.fd],
    env: {
      ...process.env,
      ...offlineEnv(project.ports),
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      XDG_CONFIG_HOME: project.folder,
      TMPDIR: temporary,
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Each call under way takes a process of its own. Further calls wait their turn.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
  });
  const exited = once(cli, 'exit').finally(() => Promise.all([output.close(), rm(temporary, { recursive: true })]));

  while (!log().includes(READY)) {
    if (await Promise.race([exited, sleep(100)])) throw new Error(`The Firebase emulators did not start:\n${log()}`);
  }
  return {
    logFile,
    log,
    exited,
    async stop() {
      cli.stdin?.end();
      await exited;
    },
  };
}
