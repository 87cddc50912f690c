import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';

import { limits } from '@/config/limits';
import { reportProblem } from '@/services/problems';

import { urlFor } from '../files/web/blobUrls';
import { workerClient } from '../worker/web/workerClient';
import type { CameraPermission, Lens, ViewfinderProps } from './types';
import type { FrameJobs } from './web/frameWorker';

// expo-camera's browser version records at the browser's default of 640 × 480, too little to read a label.
const WANTED_SIZE = { width: { ideal: limits.photoLongSide }, height: { ideal: (limits.photoLongSide * 3) / 4 } };
const MOST_ZOOM = 3;

/** Opening the stream is what asks, and a refusal arrives through `onFailed`. */
export const cameraPermission: CameraPermission = {
  request: async () => (navigator.mediaDevices ? 'granted' : 'unavailable'),
  isGranted: async () => (await navigator.permissions.query({ name: 'camera' })).state === 'granted',
};

const hasTorch = (track?: MediaStreamTrack): boolean =>
  Boolean((track?.getCapabilities?.() as { torch?: boolean } | undefined)?.torch);

function stop(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Apart from the imaging worker, which may be busy with earlier shots. */
const encoder = workerClient<FrameJobs>(() => new Worker(new URL('./web/frameWorker', window.location.href)));

/** The middle of the current frame. Few browsers can zoom the lens itself. */
async function grabFrame(video: HTMLVideoElement, magnification: number): Promise<string> {
  const [width, height] = [Math.round(video.videoWidth / magnification), Math.round(video.videoHeight / magnification)];
  const [left, top] = [(video.videoWidth - width) / 2, (video.videoHeight - height) / 2];
  const frame = await createImageBitmap(video, left, top, width, height);
  return urlFor(await encoder.run('encode', frame, { transfer: [frame] }));
}

function useStream(facing: Lens['facing'], onFailed: ViewfinderProps['onFailed']): MediaStream | undefined {
  const [stream, setStream] = useState<MediaStream>();
  const fail = useEffectEvent(onFailed);
  useEffect(() => {
    let wanted = true;
    const facingMode = facing === 'back' ? 'environment' : 'user';
    const opening = navigator.mediaDevices.getUserMedia({ video: { ...WANTED_SIZE, facingMode } }).then(
      (opened) => {
        opened.getVideoTracks()[0]?.addEventListener('ended', () => wanted && fail('unavailable'));
        if (wanted) setStream(opened);
        return opened;
      },
      ({ name }: DOMException) => void (wanted && fail(name === 'NotAllowedError' ? 'denied' : 'unavailable')),
    );
    return () => {
      wanted = false;
      void opening.then((opened) => opened && stop(opened));
    };
  }, [facing]);
  return stream;
}

export function Viewfinder({ ref, facing, torch, zoom, onReady, onFailed }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const stream = useStream(facing, onFailed);
  const [ratio, setRatio] = useState(4 / 3);
  const track = stream?.getVideoTracks()[0];
  const magnification = MOST_ZOOM ** zoom;

  useImperativeHandle(ref, () => ({ release: () => grabFrame(video.current!, magnification) }));
  useEffect(() => {
    if (video.current) video.current.srcObject = stream ?? null;
  }, [stream]);
  useEffect(() => {
    if (track?.readyState !== 'live' || !hasTorch(track)) return;
    track.applyConstraints({ ...WANTED_SIZE, advanced: [{ torch } as MediaTrackConstraintSet] }).catch(reportProblem);
  }, [track, torch]);

  const margin = `${(50 * (magnification - 1)) / magnification}%`;
  return (
    <div
      aria-hidden
      style={{ position: 'absolute', inset: 0, display: 'flex', overflow: 'hidden', containerType: 'size' }}
    >
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        onResize={({ currentTarget }) => setRatio(currentTarget.videoWidth / currentTarget.videoHeight)}
        onLoadedData={() => onReady({ hasTorch: hasTorch(track) })}
        style={{
          margin: 'auto',
          width: `min(100cqw, ${100 * ratio}cqh)`,
          scale: magnification,
          clipPath: `inset(${margin})`,
        }}
      />
    </div>
  );
}
