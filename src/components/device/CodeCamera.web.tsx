import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { CameraState, CodeCameraProps } from './types';
import { useCameraReports } from './useCameraReports';

// From the Image Capture standard, which TypeScript's DOM types lack.
declare global {
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

const PAUSE_BETWEEN_READS_MS = 150;
const BACK_CAMERA = { facingMode: 'environment', width: { ideal: 1280 } };

interface Scan {
  video: HTMLVideoElement;
  signal: AbortSignal;
  onStarted(track: MediaStreamTrack | null): void;
  onCode(text: string): void;
}

async function scanUntilAborted(scan: Scan): Promise<void> {
  const { video, signal } = scan;
  const stream = await navigator.mediaDevices.getUserMedia({
    video: BACK_CAMERA,
  });
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    const { openCodeReader } = await import('./codeReader.web');
    const readCode = await openCodeReader();
    signal.throwIfAborted();
    scan.onStarted(stream.getVideoTracks()[0] ?? null);
    while (!signal.aborted) {
      const text = await readCode(video);
      if (text && !signal.aborted) {
        scan.onCode(text);
      }
      await new Promise(resume => setTimeout(resume, PAUSE_BETWEEN_READS_MS));
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}

const stateAfter = (error: unknown): CameraState =>
  error instanceof DOMException && error.name === 'NotAllowedError'
    ? 'denied'
    : 'unavailable';

export function CodeCamera(props: CodeCameraProps): ReactElement {
  const { active, torch } = props;
  const video = useRef<HTMLVideoElement>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack | null>(null);
  const reportCode = useEffectEvent(props.onCode);
  useCameraReports(props, state, torchTrack !== null);

  useEffect(() => {
    if (!active || !video.current) {
      return;
    }
    const scanning = new AbortController();
    scanUntilAborted({
      video: video.current,
      signal: scanning.signal,
      onStarted: track => {
        setTorchTrack(track && 'torch' in track.getSettings() ? track : null);
        setState('ready');
      },
      onCode: text => reportCode(text),
    }).catch((error: unknown) => {
      if (!scanning.signal.aborted) {
        setState(stateAfter(error));
      }
    });
    return () => scanning.abort();
  }, [active]);

  useEffect(() => {
    torchTrack
      ?.applyConstraints({ advanced: [{ torch }] })
      .catch(() => setTorchTrack(null));
  }, [torch, torchTrack]);

  return (
    <video ref={video} style={FILL} autoPlay muted playsInline aria-hidden />
  );
}

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
