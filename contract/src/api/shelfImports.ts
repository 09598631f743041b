import { z } from 'zod';
import { idParamsSchema } from './common';
import { defineRoutes } from './route';
import { shelfCountsSchema, shelfSchema } from './shelfEntry';

const rowRemarkSchema = z.enum([
  /** A rated row that the file or the reader has on another shelf goes on Read. */
  'moved_to_read',
  /** The reader has the book on another shelf, where it stays. */
  'shelf_kept',
  /** `sourceRating` was rounded to `rating`. */
  'rating_rounded',
  /** The review is too long or cannot be published, and is kept as a private note. */
  'review_as_note',
  /** Several different books match, so the row becomes an unlisted book. */
  'ambiguous_match',
  /** The book's text is refused by the slur check or the account is suspended, so the entry is private. */
  'kept_private',
  /** An earlier row has the same book. This one only fills its gaps. */
  'duplicate',
  /** With these three, the row is imported without that value. */
  'invalid_rating',
  'invalid_date',
  'invalid_isbn',
  /** The row has neither a title nor a valid ISBN, and is skipped. */
  'missing_title',
]);
export type ShelfImportRemark = z.infer<typeof rowRemarkSchema>;

const previewSchema = z.object({
  format: z.enum(['goodreads', 'storygraph', 'derkenar', 'spreadsheet']),
  /** Books for each shelf. Those of `customShelves` are not included. */
  counts: shelfCountsSchema.extend({ not_finished: z.number() }),
  /** Books that the catalogue holds, and those that become unlisted books. */
  matchedCount: z.number(),
  unlistedCount: z.number(),
  /** Books that are on the reader's shelves already. The import only fills their gaps. */
  alreadyShelvedCount: z.number(),
  ratingCount: z.number(),
  reviewCount: z.number(),
  /** The file's own shelves (at most 50), each with its default target. Rows without a shelf have the name ''. */
  customShelves: z.array(z.object({ name: z.string(), rowCount: z.number(), shelf: shelfSchema })),
  notableRowCount: z.number(),
  /** The first 100 rows that have a remark. */
  notableRows: z.array(
    z.object({
      /** As a spreadsheet numbers it. */
      rowNumber: z.number(),
      title: z.string(),
      authors: z.array(z.string()),
      shelf: shelfSchema,
      rating: z.number().nullable(),
      sourceRating: z.number().nullable(),
      remarks: z.array(rowRemarkSchema),
    }),
  ),
});
export type ShelfImportPreview = z.infer<typeof previewSchema>;

const shelfImportSchema = z.object({
  id: z.string(),
  /** Poll while it is `parsing` or `running`. */
  status: z.enum(['parsing', 'preview', 'running', 'completed', 'failed']),
  /** 0 until the file is parsed. */
  rowCount: z.number(),
  /** Rises to `rowCount` while the import runs. */
  processedCount: z.number(),
  /** Present from `preview` on. */
  preview: previewSchema.nullable(),
  /** Why the status is `failed`. `message` is for the reader; `code` is a `shelf_file_…` error code. */
  error: z
    .object({ code: z.string(), message: z.string(), rowNumber: z.number().nullable() })
    .nullable(),
});
export type ShelfImport = z.infer<typeof shelfImportSchema>;

const shelfMappingSchema = z.array(z.object({ name: z.string(), shelf: shelfSchema }));
export type ShelfMapping = z.infer<typeof shelfMappingSchema>;

export const shelfImportRoutes = defineRoutes({
  createImport: {
    method: 'POST',
    path: '/shelf/imports',
    summary: 'Upload a Goodreads or StoryGraph export or a spreadsheet; changes no shelf',
    isUpload: true,
    /** After `shelf_file_encoding`, the reader can retry with `windows-1254`, which Turkish Excel writes. */
    query: z.object({ encoding: z.enum(['utf-8', 'windows-1254', 'utf-16le']).default('utf-8') }),
    response: shelfImportSchema,
  },
  getImport: {
    method: 'GET',
    path: '/shelf/imports/:id',
    summary: 'Get an own import’s preview and progress',
    params: idParamsSchema,
    response: shelfImportSchema,
  },
  /** A repeat changes nothing. 422 `import_not_ready` while it is `parsing` or `failed`. */
  confirmImport: {
    method: 'POST',
    path: '/shelf/imports/:id/confirm',
    summary: 'Apply an import that is in preview',
    params: idParamsSchema,
    /** `customShelves` changes the targets that the preview proposed. */
    body: z.object({ customShelves: shelfMappingSchema.optional() }).nullish(),
    response: shelfImportSchema,
  },
  exportShelves: {
    method: 'GET',
    path: '/shelf/export',
    summary: 'Download the own shelves as CSV with Goodreads’ column names',
  },
});
