// Normalizing takes quadratic time in the accents on one letter, and no script stacks a hundred.
const hasAccentPile = (text: string): boolean => /(?:^|\P{M})\p{M}{100}/u.test(text);

/** NFC, except for a pile of accents, which `isStorable` refuses. */
export const composeText = (text: string): string => (hasAccentPile(text) ? text : text.normalize('NFC'));

/** The stored form of what a person typed. */
export const cleanText = (text: string): string => composeText(text.trim());

export const countCodePoints = (text: string): number =>
  text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);

/** False for text with NUL or half of a surrogate pair, which nothing can hold, or a pile of accents. */
export const isStorable = (text: string): boolean =>
  !text.includes('\0') && !/\p{Surrogate}/u.test(text) && !hasAccentPile(text);

// Strokes and ligatures are letters of their own in Unicode, so decomposition leaves them.
const plainLetters: Record<string, string> = {
  ...{ đ: 'd', ð: 'd', ø: 'o', ł: 'l', ħ: 'h', ŧ: 't', ı: 'i', ɨ: 'i', ƀ: 'b', ƶ: 'z', ǥ: 'g', ʉ: 'u' },
  ...{ ⱥ: 'a', ȼ: 'c', ɇ: 'e', ɉ: 'j', ƚ: 'l', ɍ: 'r', ɏ: 'y', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' },
  ...{ ς: 'σ', ғ: 'г', ұ: 'ү', ҝ: 'к', ҹ: 'ч', '’': "'", '‘': "'", '“': '"', '”': '"' },
  ...{ '‐': '-', '–': '-', '—': '-' },
};
const unplain = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');

const foldLetters = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(unplain, (letter) => plainLetters[letter] ?? letter);

/** Text as search compares it: no case, no accents, single spaces. */
export const foldText = (text: string): string =>
  (/^[ -~]*$/.test(text) ? text.toLowerCase() : foldLetters(text)).replace(/\s+/g, ' ').trim();

/** Folded parts, one a line. A folded query has no line break, so it never matches across two. */
export const searchTextOf = (parts: (string | null)[]): string =>
  parts.map((part) => foldText(part ?? '')).join('\n');

/** Code-unit order, which for ids, dates and instants is also PostgreSQL's "C" order. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
