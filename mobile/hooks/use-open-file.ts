import type { Attachment } from '@docflow/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { openAttachment } from '@/lib/files/cached';
import { shelf } from '@/lib/files/shelf';
import type { OpenFile } from '@/lib/files/shelf-types';
import { myFolder, type UnsentFile } from '@/lib/files/unsent';
import { ignore } from '@/lib/sync/timing';

interface Opening {
  uri?: string;
  error?: unknown;
}

/** A file's address on this device, after downloading it if need be. */
export function useOpenFile(file: Attachment | UnsentFile): Opening & { retry(): void } {
  const [opening, setOpening] = useState<Opening>({});
  const [attempt, setAttempt] = useState(0);
  const open = useEffectEvent(async (): Promise<OpenFile> =>
    'target' in file ? shelf.open(myFolder('unsent'), file.id) : openAttachment(file),
  );

  useEffect(() => {
    const opened = open();
    opened.then(
      ({ uri }) => setOpening({ uri }),
      (error) => setOpening({ error }),
    );
    return () => void opened.then(({ close }) => close(), ignore);
  }, [file.id, attempt]);

  const retry = (): void => {
    setOpening({});
    setAttempt(attempt + 1);
  };
  return { ...opening, retry };
}
