import { serveJobs } from '../../worker/web/serveJobs';

const SHOT_QUALITY = 0.95;

const frameJobs = {
  encode(frame: ImageBitmap): Promise<Blob> {
    const canvas = new OffscreenCanvas(frame.width, frame.height);
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
    return canvas.convertToBlob({ type: 'image/jpeg', quality: SHOT_QUALITY });
  },
};

export type FrameJobs = typeof frameJobs;

serveJobs(frameJobs);
