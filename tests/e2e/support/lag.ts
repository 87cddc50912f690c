import type { BrowserContext } from '@playwright/test';

/** In milliseconds. One step of the user takes many round trips to SQLite's worker. */
const LAGS = { renders: 80, timers: 80, workers: 15, files: 50, scripts: 300 };

/** Runs in the page. Each kind of work is late by a fixed time, and so keeps its order. */
function delayDeferredWork({ renders, timers, workers, files, scripts }: Partial<typeof LAGS>) {
  const later = window.setTimeout.bind(window);

  if (renders) {
    // React's scheduler wakes itself with an empty message.
    const post = MessagePort.prototype.postMessage;
    MessagePort.prototype.postMessage = function (message, ...rest) {
      if (message === null) later(() => post.call(this, null), renders);
      else post.call(this, message, ...rest);
    };
  }

  if (timers) window.setTimeout = (work, wait = 0, ...rest) => later(work, wait + timers, ...rest);

  if (workers) {
    window.Worker = class extends Worker {
      constructor(...args) {
        super(...args);
        this.addEventListener('message', (event) => {
          if (!event.isTrusted) return;
          event.stopImmediatePropagation();
          later(() => this.dispatchEvent(new MessageEvent('message', { data: event.data })), workers);
        });
      }
    };
  }

  // A blank tab has no file system.
  if (files && isSecureContext) {
    const folder = FileSystemDirectoryHandle.prototype;
    for (const name of ['getFileHandle', 'removeEntry']) {
      const work = folder[name];
      folder[name] = async function (...args) {
        await new Promise((resolve) => later(resolve, files));
        return work.apply(this, args);
      };
    }
  }

  if (scripts) {
    HTMLHeadElement.prototype.appendChild = function (child) {
      if (child instanceof HTMLScriptElement) later(() => this.append(child), scripts);
      else this.append(child);
      return child;
    };
  }
}

/**
 * Makes the kinds of work that E2E_LAG lists come late, while the test's steps do not. A race between a step and the
 * app's deferred work, which is rarely lost otherwise, is then lost on most runs.
 */
export async function addLag(context: BrowserContext) {
  const kinds = process.env.E2E_LAG?.split(',') ?? [];
  const unknown = kinds.find((kind) => !(kind in LAGS));
  if (unknown !== undefined) throw new Error(`E2E_LAG takes ${Object.keys(LAGS).join(',')}, not "${unknown}".`);
  if (kinds.length > 0)
    await context.addInitScript(delayDeferredWork, Object.fromEntries(kinds.map((kind) => [kind, LAGS[kind]])));
}
