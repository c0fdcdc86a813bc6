const MOST_KEPT = 1_000;

/** A store of texts that are slow to make and asked for again and again. It starts afresh when it is full. */
export function rememberTexts(): (name: string, make: () => string) => string {
  const kept = new Map<string, string>();
  return (name, make) => {
    if (kept.size > MOST_KEPT) kept.clear();
    const text = kept.get(name) ?? make();
    kept.set(name, text);
    return text;
  };
}
