// In a browser, expo-camera would fetch its decoder from a third party.
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { watchForCodes } from '@/lib/slip/watch-for-codes';
import { CameraOff, Viewfinder, type CodeCameraProps } from './viewfinder';

function LivePicture({ onRead, onFail }: CodeCameraProps & { onFail(error: unknown): void }): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    const watch = new AbortController();
    if (video.current) {
      watchForCodes(video.current, (text) => read(text), watch.signal).catch(
        (error: unknown) => watch.signal.aborted || fail(error),
      );
    }
    return () => watch.abort();
  }, []);
  return (
    <video
      ref={video}
      aria-hidden
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

/** Waits to be asked, since a desk with a scanner has no use for the camera's prompt. */
export function CodeCamera({ onRead }: CodeCameraProps): ReactElement {
  const [state, setState] = useState<'on' | 'notAsked' | 'inBrowser' | 'failed'>('notAsked');
  if (state !== 'on') return <CameraOff why={state} onPress={() => setState('on')} />;
  const onFail = (error: unknown): void =>
    setState(error instanceof DOMException && error.name === 'NotAllowedError' ? 'inBrowser' : 'failed');
  return (
    <Viewfinder>
      <LivePicture onRead={onRead} onFail={onFail} />
    </Viewfinder>
  );
}
