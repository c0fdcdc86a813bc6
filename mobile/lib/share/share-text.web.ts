// A browser rejects when the person closes its share sheet, which is no failure.
export const shareText: ((text: string) => void) | undefined =
  'share' in navigator ? (text) => void navigator.share({ text }).catch(() => undefined) : undefined;
