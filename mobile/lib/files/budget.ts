import type { Attachment } from '@docflow/domain';

const MEGABYTE = 1024 * 1024;
const MOST_BYTES = 500 * MEGABYTE;
// Left free for the queue, the lists and new scans, which all matter more.
const RESERVE_BYTES = 100 * MEGABYTE;

interface Room {
  freeBytes: number;
  stored: ReadonlySet<string>;
  opened: ReadonlySet<string>;
}

/** Which files a device keeps, given all of them with the most relevant first. */
export function filesToKeep<File extends Pick<Attachment, 'id' | 'sizeBytes'>>(
  files: File[],
  { freeBytes, stored, opened }: Room,
): File[] {
  const used = files.reduce((sum, { id, sizeBytes }) => sum + (stored.has(id) ? sizeBytes : 0), 0);
  let left = Math.min(MOST_BYTES, used + freeBytes - RESERVE_BYTES);
  const fits = ({ sizeBytes }: File): boolean => {
    if (sizeBytes > left) return false;
    left -= sizeBytes;
    return true;
  };
  return [...files.filter(({ id }) => opened.has(id)), ...files.filter(({ id }) => !opened.has(id))].filter(
    fits,
  );
}
