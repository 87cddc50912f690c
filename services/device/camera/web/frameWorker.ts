const SHOT_QUALITY = 0.95;

/** Answers a camera frame with its JPEG, or with the reason that there is none. */
self.onmessage = ({ data: frame }: MessageEvent<ImageBitmap>) => {
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
  canvas.convertToBlob({ type: 'image/jpeg', quality: SHOT_QUALITY }).then(
    (blob) => self.postMessage(blob),
    (error: unknown) => self.postMessage(String(error)),
  );
};

export {};
