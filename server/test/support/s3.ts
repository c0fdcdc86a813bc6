import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { findProgram } from '../../../scripts/lib/find-program';
import { reservePort } from './ports';

const weed = findProgram('weed');

/** Tests of the S3 store need SeaweedFS on PATH. Only outside CI may they be skipped. */
export const withoutS3 = !weed && !process.env.CI;

/** SeaweedFS on loopback with one bucket, and the settings that name it. */
export async function startS3() {
  if (!weed) throw new Error('SeaweedFS (weed) is not on PATH');
  const dir = await mkdtemp(join(tmpdir(), 'docflow-s3-'));
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  const identity = {
    name: 'docflow',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await Promise.all(flags.map(reservePort));
  await Promise.all(ports.map(({ release }) => release()));
  const store = spawn(
    weed,
    [
      ...['server', '-s3', `-dir=${dir}`, `-s3.config=${dir}/s3.json`, '-s3.port.iceberg=0'],
      ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-master.peers=none'],
      ...['-master.volumeSizeLimitMB=64', '-volume.max=30', '-volume.minFreeSpace=10MiB'],
      ...[`-filer.localSocket=${dir}/filer.sock`, `-s3.localSocket=${dir}/s3.sock`],
      ...flags.map((flag, index) => `-${flag}=${ports[index]?.port}`),
    ],
    { cwd: dir, env: { TMPDIR: dir }, stdio: 'ignore' },
  );
  const exited = once(store, 'exit');
  const stop = async () => {
    store.kill('SIGKILL');
    await exited;
    await rm(dir, { recursive: true, force: true });
  };

  const endpoint = `http://127.0.0.1:${ports[0]?.port}`;
  const client = new S3Client({ endpoint, region: 'us-east-1', credentials, forcePathStyle: true });
  const Bucket = 'docflow';
  const patience = { timeout: 50_000, interval: 500 };
  try {
    await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket })), patience);
    await vi.waitFor(
      () => client.send(new PutObjectCommand({ Bucket, Key: 'not-ours', Body: 'x' })),
      patience,
    );
  } catch (error) {
    await stop();
    throw error;
  } finally {
    client.destroy();
  }

  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return { env, stop };
}
