import type { BookSummary, Shelf, ShelfEntry } from '@derkenar/contract';
import { useCallback, useState } from 'react';
import { useShelfActions } from './useShelfActions';

type ShelfSheet = 'options' | 'dateOptions' | 'datePicker' | 'progress';

export interface ShelfTarget {
  book: BookSummary;
  entry: ShelfEntry | null;
}

export interface ShelfEditor {
  /** Stays set after a sheet closes, so that its content lasts through the animation. */
  target: ShelfTarget | null;
  activeSheet: ShelfSheet | null;
  openSheet: (sheet: ShelfSheet, target: ShelfTarget) => void;
  closeSheet: () => void;
  /** For Read it asks for the date first, and the answer moves the book. */
  moveBook: (target: ShelfTarget, shelf: Shelf) => void;
}

/** False for an entry that only a rating may have moved to Read, whose reading can be resumed. */
export function isFinished(entry: ShelfEntry | null): boolean {
  return entry?.shelf === 'read' && entry.dateRead !== null && entry.currentPage === null;
}

/** The state of one screen's shelf actions. Render `ShelfEditorSheets` with the result. */
export function useShelfEditor(): ShelfEditor {
  const { shelveBook, markReading } = useShelfActions();
  const [target, setTarget] = useState<ShelfTarget | null>(null);
  const [activeSheet, setActiveSheet] = useState<ShelfSheet | null>(null);

  const openSheet = useCallback((sheet: ShelfSheet, nextTarget: ShelfTarget) => {
    setTarget(nextTarget);
    setActiveSheet(sheet);
  }, []);

  return {
    target,
    activeSheet,
    openSheet,
    closeSheet: () => setActiveSheet(null),
    moveBook: (movedTarget, shelf) => {
      const { book, entry } = movedTarget;
      if (shelf === 'read') openSheet('dateOptions', movedTarget);
      else if (shelf === 'reading' && isFinished(entry)) markReading(book, 0);
      else if (shelf === 'reading' && entry?.shelf !== 'read') markReading(book);
      else shelveBook(book, { shelf });
    },
  };
}
