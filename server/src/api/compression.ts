import { constants, type BrotliOptions } from 'node:zlib';

export const brotliOptions: BrotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };
