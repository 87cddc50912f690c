import type { Locator, Page } from '@playwright/test';

/** Runs in the page. */
function measure(wholeWords: boolean) {
  const LEAST_TARGET = 48;
  const CONTROLS = 'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const faults = new Set<string>();
  const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.getElementById('root');
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  /** Whether the box sticks out of its surroundings where no scrolling leads. */
  function isCut(box: DOMRect, from: Element) {
    let [sideways, down] = [true, true];
    for (let frame = from; frame && (sideways || down); frame = frame.parentElement) {
      const { overflowX, overflowY, webkitLineClamp, textOverflow, position, display } = getComputedStyle(frame);
      // Shortened on purpose, with an ellipsis.
      if (webkitLineClamp !== 'none' || textOverflow === 'ellipsis') return false;
      if (display === 'contents' || display === 'inline') continue;
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      sideways &&= !scrolls(overflowX);
      down &&= !scrolls(overflowY);
      const holdsIn = overflowX === 'hidden' || frame.matches(CONTROLS) || position === 'fixed';
      if (sideways && (box.left < left - 2 || box.right > right + 2) && (holdsIn || hasEdge(frame))) return true;
      if (down && holdsIn && (box.top < top - 4 || box.bottom > bottom + 4)) return true;
      if (position === 'fixed') return false;
    }
    return false;
  }

  function hasEdge(frame: Element) {
    return frame === document.body || getComputedStyle(frame).borderRightWidth !== '0px';
  }

  for (const control of layer.querySelectorAll(CONTROLS)) {
    const box = control.getBoundingClientRect();
    if (!control.checkVisibility() || control.closest('[aria-hidden=true]')) continue;
    if (Math.min(box.width, box.height) < LEAST_TARGET - 0.5) faults.add(`too small: ${nameOf(control)}`);
    if (isCut(box, control.parentElement)) faults.add(`cut off: ${nameOf(control)}`);
  }

  const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const holder = text.parentElement;
    if (!holder.checkVisibility({ opacityProperty: true }) || holder.closest('textarea, svg')) continue;
    for (const { 0: word, index } of text.textContent.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (isCut(range.getBoundingClientRect(), holder)) faults.add(`cut off: ${text.textContent.slice(0, 50)}`);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (wholeWords && lines.size > 1) faults.add(`broken word: ${word}`);
    }
  }

  for (const area of layer.querySelectorAll('div')) {
    const isSqueezed = area.checkVisibility() && area.clientHeight < 96 && area.scrollHeight > area.clientHeight + 4;
    if (isSqueezed && scrolls(getComputedStyle(area).overflowY)) faults.add(`no room to scroll: ${nameOf(area)}`);
  }
  return [...faults];
}

/** Targets under 48, and controls or text that are cut off, in the topmost dialog or else the screen. */
export const layoutFaults = (page: Page, { wholeWords }) => page.evaluate(measure, wholeWords);

export async function middleOf(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Resolves once no element has come, gone or moved for a few frames. */
export function atRest(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise<void>((resolve) => {
      const end = () => {
        observer.disconnect();
        resolve();
      };
      let timer = setTimeout(end, 200);
      const observer = new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(end, 200);
      });
      observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    });
  });
}
