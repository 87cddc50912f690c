import type { Worker } from 'tesseract.js';

import type { Language } from '@/types/language';

import type { Recognise } from './types';

const VENDOR = '/vendor/tesseract';
const MODELS: Record<Language, string> = { de: 'deu', en: 'eng' };

/** Below this, what Tesseract returns for a sketch or a scribble is a string of stray characters. */
const LEAST_CONFIDENCE = 40;

export const sendsMetrics: boolean = false;

const workers = new Map<Language, Promise<Worker>>();

/** Without these paths, tesseract.js would fetch its parts from a CDN. */
async function startWorker(language: Language): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return new Promise((resolve, reject) => {
    createWorker(MODELS[language], OEM.LSTM_ONLY, {
      workerPath: `${VENDOR}/worker.min.js`,
      corePath: `${VENDOR}/tesseract-core-simd-lstm.wasm.js`,
      langPath: VENDOR,
      workerBlobURL: false,
      cacheMethod: 'none',
      // A model that fails to load is reported only here.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

export const recognise: Recognise = async (pictureUri, language) => {
  const starting = workers.get(language) ?? startWorker(language);
  workers.set(language, starting);
  const worker = await starting.catch((error: unknown) => {
    workers.delete(language);
    throw error;
  });
  const { text, confidence } = (await worker.recognize(pictureUri)).data;
  return confidence >= LEAST_CONFIDENCE ? text : '';
};
