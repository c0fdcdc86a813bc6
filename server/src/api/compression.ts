import { constants, type BrotliOptions } from 'node:zlib';

const { BROTLI_PARAM_QUALITY: QUALITY, BROTLI_PARAM_LGWIN: WINDOW } = constants;

export const quickBrotli: BrotliOptions = { params: { [QUALITY]: 4 } };

/** A slow link is the limit of a sync. The small window lets the first part leave while the rest is compressed. */
export const syncBrotli: BrotliOptions = { params: { [QUALITY]: 7, [WINDOW]: 18 } };
