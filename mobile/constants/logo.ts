/** The mark on a 100 by 100 square: a letter, and the route that it travels between two desks. */
export const logo = {
  cornerRadius: 22,
  page: 'M32 19h24l19 19v36a7 7 0 0 1-7 7H32a7 7 0 0 1-7-7V26a7 7 0 0 1 7-7z',
  fold: 'M54 19v16a5 5 0 0 0 5 5h16',
  route: 'M38 42v7a6 6 0 0 0 6 6h12a6 6 0 0 1 6 6v7',
  stops: [
    { cx: 38, cy: 39, r: 5.5 },
    { cx: 62, cy: 69, r: 5.5 },
  ],
  strokeWidth: 4,
} as const;
