import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { errorCode, OperatorError } from '../operator-error';
import type { S3Settings } from '../settings';
import { type FileStore, isFileKey, MissingFileError } from './file-store';

export async function createS3Store(settings: S3Settings, incomingDir: string): Promise<FileStore> {
  const { bucket: Bucket, prefix, endpoint, region, accessKeyId, secretAccessKey } = settings;
  // The SDK is bundled, so its notice about the needs of later releases is nothing an operator can act on.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3Client({
    endpoint,
    region,
    // Given outright, so that the SDK never goes looking for credentials on the network.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: endpoint !== undefined,
    // Many compatible stores refuse the SDK's newer checksum headers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });
  const object = (key: string) => ({ Bucket, Key: prefix + key });

  try {
    await client.send(new HeadBucketCommand({ Bucket }));
  } catch (error) {
    client.destroy();
    const reason = error instanceof S3ServiceException ? error.$metadata.httpStatusCode : errorCode(error);
    throw new OperatorError(`Cannot open the bucket ${Bucket} (${reason}). Check the S3_ settings.`);
  }

  return {
    incomingDir,

    async put(key, localPath) {
      const { size } = await stat(localPath);
      const Body = createReadStream(localPath);
      await client
        .send(new PutObjectCommand({ ...object(key), Body, ContentLength: size }))
        .finally(() => Body.destroy());
      await rm(localPath);
    },

    async open(key) {
      try {
        return (await client.send(new GetObjectCommand(object(key)))).Body as Readable;
      } catch (error) {
        throw error instanceof NoSuchKey ? new MissingFileError(key) : error;
      }
    },

    async remove(key) {
      await client.send(new DeleteObjectCommand(object(key)));
    },

    async *keys() {
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: prefix })) {
        for (const { Key = '', LastModified } of page.Contents ?? []) {
          const key = Key.slice(prefix.length);
          if (isFileKey(key) && LastModified) yield { key, storedAt: LastModified };
        }
      }
    },

    close: () => client.destroy(),
  };
}
