// The copies that other apps are given. Only these bear a file's own name.
import { Directory, File, Paths } from 'expo-file-system';

const directory = (): Directory => new Directory(Paths.cache, 'shared');

// A file system allows 255 bytes, and a character takes up to four.
const STEM_CHARACTERS = 60;

function storableName(fileName: string): string {
  const name = fileName.trim().replace(/[\p{Cc}\\/:*?"<>|#%[\]^]/gu, '_');
  const dot = name.lastIndexOf('.');
  return [...name.slice(0, dot)].slice(0, STEM_CHARACTERS).join('') + name.slice(dot);
}

export function clearShared(): void {
  if (directory().exists) directory().delete();
}

/** A place for the next copy, which replaces the one before it. */
export function newSharedCopy(fileName: string): File {
  clearShared();
  directory().create();
  return new File(directory(), storableName(fileName));
}
