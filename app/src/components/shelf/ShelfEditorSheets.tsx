import type { ReactElement } from 'react';
import type { ShelfEditor } from '../../hooks/shelves/useShelfEditor';
import { ProgressSheet } from '../reading/ProgressSheet';
import { DateReadSheets } from './DateReadSheets';
import { ShelfOptionsSheet } from './ShelfOptionsSheet';

/** The sheets that `editor` opens. Render it once for a screen, outside any recycled row. */
export function ShelfEditorSheets({ editor }: { editor: ShelfEditor }): ReactElement | null {
  const { target } = editor;
  if (!target) return null;
  return (
    <>
      {target.entry && (
        <ShelfOptionsSheet editor={editor} book={target.book} entry={target.entry} />
      )}
      <DateReadSheets editor={editor} target={target} />
      <ProgressSheet
        target={target}
        visible={editor.activeSheet === 'progress'}
        onClose={editor.closeSheet}
      />
    </>
  );
}
