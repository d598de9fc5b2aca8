// ─── seaweedFs ───────────────────────────────────────────────────────────────
// Runs a real S3 server on the stack's ports, with an empty bucket.

import { randomUUID } from 'node:crypto';
import { mkdirSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { AwsClient } from 'aws4fetch';
import { getObjectStoreSettings } from '../media/objectStoreSettings';
import { getServiceUrl } from '../stackAddresses';
import { assertCommandsExist, waitUntil, type ProcessSupervisor } from './processSupervisor';
import { getStackAddress, getStackPath } from './stackEnvironment';

/** Without these keys, the filer and volume ports serve files to unauthenticated clients. */
const SIGNING_KEY_VARIABLES = [
  'WEED_JWT_SIGNING_KEY',
  'WEED_JWT_SIGNING_READ_KEY',
  'WEED_JWT_FILER_SIGNING_KEY',
  'WEED_JWT_FILER_SIGNING_READ_KEY',
];

function buildServerArguments(directory: string): string[] {
  const address = getStackAddress();
  const { host, ports } = address;
  return Object.entries({
    dir: directory,
    ip: host,
    'ip.bind': host,
    'master.port': ports.seaweedMaster,
    'master.port.grpc': ports.seaweedMasterGrpc,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.port': ports.seaweedVolume,
    'volume.port.grpc': ports.seaweedVolumeGrpc,
    'volume.max': 0,
    'volume.preStopSeconds': 0,
    'filer.port': ports.seaweedFiler,
    'filer.port.grpc': ports.seaweedFilerGrpc,
    s3: true,
    's3.port': ports.seaweedS3,
    's3.port.grpc': ports.seaweedS3Grpc,
    's3.port.iceberg': 0,
    's3.config': `${directory}/identities.json`,
    's3.allowedOrigins': getServiceUrl(address, 'web'),
  }).map(([name, value]) => `-${name}=${value}`);
}

export async function startSeaweedFs(supervisor: ProcessSupervisor): Promise<void> {
  assertCommandsExist({ weed: 'SeaweedFS' });
  const { S3_BUCKET_URL, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = getObjectStoreSettings('seaweedS3');
  const directory = getStackPath('seaweedfs');
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  const credentials = [{ accessKey: S3_ACCESS_KEY_ID, secretKey: S3_SECRET_ACCESS_KEY }];
  writeFileSync(
    `${directory}/identities.json`,
    JSON.stringify({ identities: [{ name: 'halyard', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }] }),
  );

  const logPath = `${directory}/server.log`;
  const logFile = openSync(logPath, 'w');
  const exit = supervisor.startProcess('weed', [`-logdir=${directory}`, 'server', ...buildServerArguments(directory)], {
    cwd: directory,
    stdio: ['ignore', logFile, logFile],
    env: { ...process.env, ...Object.fromEntries(SIGNING_KEY_VARIABLES.map((name) => [name, randomUUID()])) },
  });
  const client = new AwsClient({
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    region: S3_REGION,
    service: 's3',
    retries: 0,
  });
  const createBucket = (): Promise<boolean> =>
    client.fetch(S3_BUCKET_URL, { method: 'PUT' }).then(
      ({ ok }) => ok,
      () => false,
    );
  const exitCode = await Promise.race([exit, waitUntil(`SeaweedFS (see ${logPath})`, createBucket)]);
  if (typeof exitCode === 'number') throw new Error(`SeaweedFS ended with exit code ${exitCode}, see ${logPath}`);
}
