import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { unsentIn, type UnsentFile } from '@/lib/files/unsent';
import { device } from '@/lib/sync/device';

/** The picked files of a form, a document or a task that the server does not have yet; all of them with no id. */
export const useUnsentFiles = (targetId?: string): UnsentFile[] =>
  useStore(
    device.stores.kept,
    useShallow((kept) => unsentIn(kept, targetId)),
  );
