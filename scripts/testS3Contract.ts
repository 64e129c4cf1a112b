import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';

import { LOOPBACK_HOST } from '../dev/environment';
import { waitUntil } from '../tests/support/waitUntil';
import { runProcess, startProcess } from './localBackend/processes';
import { addCleanup, runCommand } from './localBackend/runCommand';

// Runs the media contract tests against SeaweedFS. Needs `weed` on PATH and running emulators.

const TEST_PATHS = [
  'tests/functions/mediaContract.test.ts',
  'tests/functions/streamedUpload.test.ts',
];
const BUCKET_NAME = 'wayleaf';
const START_TIMEOUT_MS = 90_000;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);
const accessKeyId = 'contract-test';
const secretAccessKey = randomBytes(16).toString('hex');

const S3_CONFIG = {
  identities: [
    {
      name: 'functions',
      credentials: [{ accessKey: accessKeyId, secretKey: secretAccessKey }],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
  ],
};

const BUCKET_POLICY = {
  Version: '2012-10-17',
  Statement: [
    {
      Effect: 'Allow',
      Principal: '*',
      Action: 's3:GetObject',
      Resource: `arn:aws:s3:::${BUCKET_NAME}/public/*`,
    },
  ],
};

async function findFreePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Returns the S3 port. */
async function startSeaweedFs(): Promise<number> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wayleaf-seaweedfs-'));
  addCleanup(() => rmSync(dataDirectory, { recursive: true, force: true }));
  const configPath = path.join(dataDirectory, 's3.json');
  writeFileSync(configPath, JSON.stringify(S3_CONFIG));
  const ports = await findFreePorts(PORT_FLAGS.length);
  startProcess(
    'weed',
    [
      'server',
      `-dir=${dataDirectory}`,
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=16',
      '-volume.preStopSeconds=0',
      '-s3',
      '-s3.port.iceberg=0',
      `-s3.config=${configPath}`,
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    { cwd: dataDirectory, stdio: 'ignore' },
  );
  return ports[0];
}

async function sendPut(url: string, body?: string): Promise<void> {
  const client = new AwsClient({ service: 's3', accessKeyId, secretAccessKey, retries: 0 });
  const response = await client.fetch(url, { method: 'PUT', body });
  if (!response.ok) throw new Error(`PUT ${url} returned status=${response.status}.`);
}

runCommand(async () => {
  const bucketUrl = `http://${LOOPBACK_HOST}:${await startSeaweedFs()}/${BUCKET_NAME}`;
  await waitUntil(() => sendPut(bucketUrl), START_TIMEOUT_MS);
  await sendPut(`${bucketUrl}?policy`, JSON.stringify(BUCKET_POLICY));
  // The S3 gateway answers before the volume server that stores objects has registered.
  await waitUntil(() => sendPut(`${bucketUrl}/readiness`, 'ready'), START_TIMEOUT_MS);
  await runProcess('npx', ['jest', ...TEST_PATHS], {
    env: {
      S3_CONTRACT_BUCKET_URL: bucketUrl,
      S3_CONTRACT_ACCESS_KEY_ID: accessKeyId,
      S3_CONTRACT_SECRET_ACCESS_KEY: secretAccessKey,
    },
  });
});
