import type { BrowserContext } from '@playwright/test';

/** Runs in the page. Each kind of work is late by a fixed time, and so keeps its order. */
function delayDeferredWork(ms: number) {
  const later = window.setTimeout.bind(window);

  // React's scheduler wakes itself with an empty message.
  const post = MessagePort.prototype.postMessage;
  MessagePort.prototype.postMessage = function (message, ...rest) {
    if (message === null) later(() => post.call(this, null), ms);
    else post.call(this, message, ...rest);
  };

  window.setTimeout = (work, wait = 0, ...rest) => later(work, wait + ms, ...rest);

  // One step of the user takes many round trips to SQLite's worker.
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', (event) => {
        if (!event.isTrusted) return;
        event.stopImmediatePropagation();
        later(() => this.dispatchEvent(new MessageEvent('message', { data: event.data })), ms / 10);
      });
    }
  };
}

/**
 * With E2E_LAG, React's renders, timers and workers' answers come late while the test's steps do not. A race between a
 * step and the app's deferred work, which is rarely lost otherwise, is then lost every time.
 */
export async function addLag(context: BrowserContext) {
  const ms = Number(process.env.E2E_LAG);
  if (ms) await context.addInitScript(delayDeferredWork, ms);
}
