import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Follows what is being typed, once the typing pauses. */
export function useSettled<Text extends string | undefined>(text: Text): Text {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
