import { MAX_VISIBLE_TILES } from '@derkenar/contract';
import { ChevronLeft, ChevronRight } from 'lucide';
import type { Messages } from '../messages';
import { createButton, createElement, createIcon, setText } from './elements';

const MIN_SWIPE_PIXELS = 48;

interface Pager {
  element: HTMLElement;
  /** Returns the current page's items, and updates the buttons for their total. */
  selectPage<Item>(items: Item[]): Item[];
}

/** Changes page by its buttons, or by a swipe over `grid`. */
export function createPager(messages: Messages, grid: HTMLElement, onChange: () => void): Pager {
  let pageIndex = 0;
  function movePage(step: number): void {
    pageIndex += step;
    onChange();
  }
  const previous = createButton(
    'page-button',
    () => movePage(-1),
    createIcon(ChevronLeft, messages.previousPage),
  );
  const next = createButton(
    'page-button',
    () => movePage(1),
    createIcon(ChevronRight, messages.nextPage),
  );
  const position = createElement('span', { 'aria-live': 'polite' });
  const element = createElement('nav', { class: 'pager' }, previous, position, next);

  let swipeStartX = 0;
  grid.addEventListener('pointerdown', event => (swipeStartX = event.clientX));
  grid.addEventListener('pointerup', event => {
    const distance = swipeStartX - event.clientX;
    if (Math.abs(distance) >= MIN_SWIPE_PIXELS) movePage(Math.sign(distance));
  });

  return {
    element,
    selectPage(items) {
      const pageCount = Math.ceil(items.length / MAX_VISIBLE_TILES);
      pageIndex = Math.max(0, Math.min(pageIndex, pageCount - 1));
      element.hidden = pageCount <= 1;
      previous.disabled = pageIndex === 0;
      next.disabled = pageIndex === pageCount - 1;
      setText(position, `${pageIndex + 1} / ${pageCount}`);
      return items.slice(pageIndex * MAX_VISIBLE_TILES, (pageIndex + 1) * MAX_VISIBLE_TILES);
    },
  };
}
