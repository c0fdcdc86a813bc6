/**
 * Keys that share a random beginning and then count. A queued action's key crosses the link both ways,
 * and wholly random ones could not be compressed.
 */
export function keySeries(randomBytes: (count: number) => Uint8Array): () => string {
  const beginning = btoa(String.fromCharCode(...randomBytes(12)))
    .replace(/\+/g, '-')
    .replace(/\//g, '_');
  let count = 0;
  return () => beginning + count++;
}
