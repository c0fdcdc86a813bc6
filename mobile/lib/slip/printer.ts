import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { saveFile } from '@/lib/files/save-file';
import { pageStyle } from './style';
import type { Printer, Slip } from './types';

// A4 in points. iOS ignores `@page`, so it is given the margins as well.
const MARGIN = 45;
const sheet = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

const optionsFor = ({ markup }: Slip): typeof sheet & { html: string } => ({
  ...sheet,
  html: `<!doctype html><meta charset="utf-8"><style>${pageStyle} body { margin: 0; }</style>${markup}`,
});

export const printer: Printer = {
  async print(slip) {
    try {
      await printAsync(optionsFor(slip));
    } catch (error) {
      // iOS reports a dialog that the user closed as a failure.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async share(slip) {
    const data = await printToFileAsync(optionsFor(slip));
    // The printer's own file would outlive a sign-out.
    await saveFile({ fileName: `${slip.name}.pdf`, mimeType: 'application/pdf', data }).finally(() =>
      new File(data.uri).delete(),
    );
  },

  clear: () => undefined,
};
