// ─── CallVideo.web ───────────────────────────────────────────────────────────
// Fills its parent with a call's video in a browser. It is transparent until the first frame.

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { mediaColors } from '@/theme/tokens';
import type { CallVideoProps } from '@/types/callVideo';

export function CallVideo({ stream, objectFit, isMirrored }: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFrame, setHasFrame] = useState(false);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => setHasFrame(true)}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit,
        backgroundColor: mediaColors.backdrop,
        opacity: hasFrame ? 1 : 0,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
