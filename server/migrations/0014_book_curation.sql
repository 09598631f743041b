-- A book's cover belongs to the catalogue, and has no uploader.
ALTER TABLE media ALTER uploader_id DROP NOT NULL;

ALTER TABLE books
  ADD cover_media_id bigint REFERENCES media,
  -- The columns below describe a book that a reader added. Each reader has their own unlisted copy.
  ADD created_by bigint REFERENCES users,
  -- Not unique, unlike isbn13, so that no reader's unchecked values can occupy an ISBN.
  ADD claimed_isbn13 text COLLATE "C",
  -- A hash of the reader's original values. It finds the book when they add it again.
  ADD origin_key bigint,
  -- Equal for readers' copies of one text. Null after a rejection.
  ADD request_key bigint,
  -- An imported book whose text the slur check refuses is shown to its reader only.
  ADD has_refused_text boolean NOT NULL DEFAULT false;
CREATE INDEX books_cover_media_id_idx ON books (cover_media_id) WHERE cover_media_id IS NOT NULL;
CREATE INDEX books_merged_into_id_idx ON books (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE UNIQUE INDEX books_created_by_origin_key_idx ON books (created_by, origin_key)
  WHERE created_by IS NOT NULL;
CREATE INDEX books_unlisted_id_idx ON books (id) INCLUDE (request_key, claimed_isbn13, created_by)
  WHERE NOT is_listed AND merged_into_id IS NULL;
CREATE INDEX books_publisher_id_idx ON books (publisher_id, year DESC NULLS LAST, id)
  WHERE is_listed AND merged_into_id IS NULL;
CREATE INDEX book_contributors_contributor_id_idx ON book_contributors (contributor_id, role, book_id);

-- A merged row stays, so that its id and its spelling still lead to the row that absorbed it.
ALTER TABLE works ADD merged_into_id bigint;
CREATE INDEX works_merged_into_id_idx ON works (merged_into_id) WHERE merged_into_id IS NOT NULL;
ALTER TABLE contributors ADD merged_into_id bigint;
CREATE INDEX contributors_merged_into_id_idx ON contributors (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX contributors_name_idx ON contributors USING gin (to_tsvector('simple', name_key));
ALTER TABLE publishers ADD merged_into_id bigint;
CREATE INDEX publishers_merged_into_id_idx ON publishers (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX publishers_name_idx ON publishers USING gin (to_tsvector('simple', name_key));

-- Replaces a merged book's id in the column TG_ARGV[0]. The lock waits for a running merge.
CREATE FUNCTION resolve_merged_book() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  target_id bigint := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  LOOP
    SELECT merged_into_id INTO target_id FROM books WHERE id = target_id FOR KEY SHARE;
    EXIT WHEN target_id IS NULL;
    NEW := jsonb_populate_record(NEW, jsonb_build_object(TG_ARGV[0], target_id));
  END LOOP;
  RETURN NEW;
END $$;

-- Call it for every column that references books. A merge then rewrites the column, and a later
-- write of a merged id stores the id of the book that absorbed it.
CREATE PROCEDURE follow_book_merges(table_name regclass, column_name name) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER %3$I BEFORE INSERT OR UPDATE OF %2$I ON %1$s FOR EACH ROW
      WHEN (NEW.%2$I IS NOT NULL) EXECUTE FUNCTION resolve_merged_book(%2$L)',
    table_name, column_name, 'resolve_' || column_name);
  IF NOT EXISTS (
    SELECT FROM pg_index JOIN pg_attribute ON attrelid = indrelid AND attnum = indkey[0]
    WHERE indrelid = table_name AND attname = column_name
  ) THEN
    EXECUTE format('CREATE INDEX ON %1$s (%2$I) WHERE %2$I IS NOT NULL', table_name, column_name);
  END IF;
END $$;

CREATE TABLE book_suggestions (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  user_id bigint NOT NULL REFERENCES users,
  book_id bigint NOT NULL REFERENCES books,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  idempotency_key uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('missing_book', 'edit')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  fields jsonb NOT NULL,
  UNIQUE (user_id, idempotency_key)
);
CREATE INDEX book_suggestions_pending_idx ON book_suggestions (id) WHERE status = 'pending';

ALTER TABLE notifications ADD book_id bigint REFERENCES books;

CALL follow_book_merges('book_suggestions', 'book_id');
CALL follow_book_merges('clubs', 'current_book_id');
CALL follow_book_merges('events', 'book_id');
CALL follow_book_merges('messages', 'shared_book_id');
CALL follow_book_merges('notifications', 'book_id');
CALL follow_book_merges('posts', 'book_id');
