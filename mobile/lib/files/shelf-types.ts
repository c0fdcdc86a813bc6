import type { Attachment } from '@docflow/domain';
import type { TransferOptions, UploadPart } from '../api/transfers';

/** `unsent` holds the only copy of a picked file or a scan; `cached` holds what the server has too. */
export interface Folder {
  owner: string;
  area: 'unsent' | 'cached';
}

export interface OpenFile {
  uri: string;
  close(): void;
}

/** Where a device keeps files. Each is stored under its id, so that any file name can be kept. */
export interface Shelf {
  list(folder: Folder): Promise<string[]>;
  has(folder: Folder, id: string): Promise<boolean>;
  open(folder: Folder, id: string): Promise<OpenFile>;
  uploadPart(folder: Folder, file: Pick<Attachment, 'id' | 'fileName' | 'mimeType'>): Promise<UploadPart>;
  /** Stores the whole file or nothing. */
  download(folder: Folder, attachment: Attachment, options: TransferOptions): Promise<void>;
  move(from: Folder, id: string, to: Folder, newId: string): Promise<void>;
  remove(folder: Folder, ids: string[]): Promise<void>;
  wipe(owner: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** These three take the temporary address that a picker gave. */
  measurePicked(uri: string): Promise<number>;
  keepPicked(uri: string, folder: Folder, id: string): Promise<void>;
  dropPicked(uri: string): void;
}
