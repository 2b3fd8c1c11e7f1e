import { tmpdir } from 'node:os';
import path from 'node:path';

const PORT_BASE = Number(process.env.E2E_PORT_BASE ?? 8100);
const PORTS_PER_BACKEND = 3;
const START_TIMEOUT_MS = 600_000;
const TEMPORARY_DIRECTORY = path.join(tmpdir(), `bellyleaf-e2e-${PORT_BASE}`);
const SEED_DIRECTORY = path.join(TEMPORARY_DIRECTORY, 'seed');

export const WEB_URL = `http://127.0.0.1:${PORT_BASE}`;

/** Each worker has its own backend, so a model mode never affects a test that runs in parallel. */
export const WORKER_COUNT = Number(process.env.E2E_WORKERS ?? 1);

function getApiPort(workerIndex: number): number {
  return PORT_BASE + 1 + workerIndex * PORTS_PER_BACKEND;
}

export function getApiUrl(workerIndex: number): string {
  if (workerIndex >= WORKER_COUNT) {
    throw new Error(`No backend for workerIndex ${workerIndex}; use E2E_WORKERS, not --workers`);
  }
  return `http://127.0.0.1:${getApiPort(workerIndex)}`;
}

function createBackendConfig(workerIndex: number) {
  const apiPort = getApiPort(workerIndex);
  const modelPort = apiPort + 1;
  const smtpPort = apiPort + 2;
  return {
    name: `backend ${workerIndex}`,
    command: `sh apps/mobile/e2e/support/start-backend.sh ${workerIndex}`,
    cwd: '../..',
    url: `${getApiUrl(workerIndex)}/health`,
    timeout: START_TIMEOUT_MS,
    env: {
      SEED_DIRECTORY,
      DATA_DIRECTORY: path.join(TEMPORARY_DIRECTORY, `worker-${workerIndex}`),
      RUNSERVER_ARGS: `127.0.0.1:${apiPort} --noreload`,
      FAKE_MODEL_PORT: String(modelPort),
      SMTP_SINK_PORT: String(smtpPort),
      // These override any real service named in the developer's environment or .env file.
      MODEL_ENDPOINT_URL: `http://127.0.0.1:${modelPort}/v1`,
      EMAIL_URL: `smtp://127.0.0.1:${smtpPort}`,
      REDIS_URL: '',
      APPLE_CLIENT_ID: '',
      APPLE_PRIVATE_KEY_PATH: '',
    },
  };
}

function createWebConfig() {
  const buildCommand = 'npm run export:web';
  const serveCommand = `sirv dist --single --etag --quiet --host 127.0.0.1 --port ${PORT_BASE}`;
  return {
    name: 'web',
    command: process.env.E2E_SKIP_BUILD ? serveCommand : `${buildCommand} && ${serveCommand}`,
    cwd: 'dev',
    url: WEB_URL,
    timeout: START_TIMEOUT_MS,
  };
}

export function createServerConfigs() {
  const backendConfigs = Array.from({ length: WORKER_COUNT }, (_, workerIndex) =>
    createBackendConfig(workerIndex),
  );
  return [createWebConfig(), ...backendConfigs];
}
