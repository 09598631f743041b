import type { BookSummary, Shelf, ShelfEntry } from '@derkenar/contract';
import { useCallback, useState } from 'react';
import { useShelfActions } from '../shelves/useShelfActions';

type ShelfSheet = 'options' | 'dateOptions' | 'datePicker';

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

/** The state of one screen's shelf actions. Render `ShelfEditorSheets` with the result. */
export function useShelfEditor(): ShelfEditor {
  const { shelveBook } = useShelfActions();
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
      if (shelf === 'read') openSheet('dateOptions', movedTarget);
      else shelveBook(movedTarget.book, { shelf });
    },
  };
}
