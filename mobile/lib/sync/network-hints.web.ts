const hints = ['online', 'offline'];

export function onNetworkChange(listener: () => void): () => void {
  for (const hint of hints) window.addEventListener(hint, listener);
  return () => {
    for (const hint of hints) window.removeEventListener(hint, listener);
  };
}
