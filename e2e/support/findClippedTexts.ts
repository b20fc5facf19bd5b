import type { Page } from '@playwright/test';

/**
 * Returns the visible texts that overflow their own box or an ancestor that cuts them off. A
 * scrolling ancestor, or a map, may hide them.
 */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 1.5;

    function isCutOffByAncestor(text: Element): boolean {
      const box = text.getBoundingClientRect();
      let canScrollVertically = false;
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === 'auto' || parent.classList.contains('maplibregl-map')) {
          return false;
        }
        canScrollVertically ||= overflowY === 'auto';
        const bounds = parent.getBoundingClientRect();
        const exceedsWidth =
          box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
        const exceedsHeight =
          box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE;
        if (overflowX !== 'visible' && (exceedsWidth || (exceedsHeight && !canScrollVertically))) {
          return true;
        }
      }
      return false;
    }

    return [...document.querySelectorAll('div[dir=auto]')]
      .filter(
        text =>
          text.checkVisibility({ opacityProperty: true }) && !text.closest('[aria-hidden=true]'),
      )
      .filter(text => text.scrollWidth > text.clientWidth + TOLERANCE || isCutOffByAncestor(text))
      .map(text => text.textContent);
  });
}
