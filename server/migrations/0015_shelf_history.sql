ALTER TABLE shelf_items
  DROP CONSTRAINT shelf_items_shelf_check,
  ADD CHECK (shelf IN ('read', 'reading', 'want', 'not_finished')),
  -- A hash of the file row that was last imported into the entry. That row is not applied again.
  ADD import_key bigint,
  -- Triggers copy the columns below from books and readings, so that indexes sort and search a shelf.
  ADD date_read date,
  ADD sort_title text COLLATE "tr-x-icu" NOT NULL DEFAULT '',
  ADD sort_author text COLLATE "tr-x-icu" NOT NULL DEFAULT '',
  -- Each word follows the reader's id, as in '42_orwell', so that a search reads only their entries.
  ADD search_words tsvector NOT NULL DEFAULT '';

CREATE FUNCTION copy_book_to_shelf_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT left(title, 100), left(coalesce(author_names[1], ''), 100),
    array_to_tsvector(array(SELECT NEW.user_id || '_' || unnest(tsvector_to_array(search_words))))
  INTO NEW.sort_title, NEW.sort_author, NEW.search_words
  FROM books WHERE id = NEW.book_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_book BEFORE INSERT OR UPDATE OF book_id ON shelf_items
  FOR EACH ROW EXECUTE FUNCTION copy_book_to_shelf_item();

CREATE FUNCTION refresh_shelf_items_of_book() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE shelf_items SET book_id = book_id WHERE book_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_shelf_items AFTER UPDATE OF title, author_names, search_words ON books FOR EACH ROW
  WHEN ((OLD.title, OLD.author_names, OLD.search_words) <> (NEW.title, NEW.author_names, NEW.search_words))
  EXECUTE FUNCTION refresh_shelf_items_of_book();

CREATE FUNCTION find_date_read(bigint, bigint) RETURNS date LANGUAGE sql STABLE AS $$
  SELECT finished_on FROM readings WHERE user_id = $1 AND book_id = $2 AND outcome = 'finished'
  ORDER BY id DESC LIMIT 1
$$;

CREATE FUNCTION refresh_date_read() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  reading readings := CASE TG_OP WHEN 'DELETE' THEN OLD ELSE NEW END;
  newest_date date := find_date_read(reading.user_id, reading.book_id);
BEGIN
  UPDATE shelf_items SET date_read = newest_date
  WHERE user_id = reading.user_id AND book_id = reading.book_id AND date_read IS DISTINCT FROM newest_date;
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_date_read AFTER INSERT OR UPDATE OR DELETE ON readings
  FOR EACH ROW EXECUTE FUNCTION refresh_date_read();

UPDATE shelf_items SET book_id = book_id, date_read = find_date_read(user_id, book_id);

CREATE INDEX shelf_items_sort_title_idx ON shelf_items (user_id, sort_title, book_id);
CREATE INDEX shelf_items_sort_author_idx ON shelf_items (user_id, sort_author, book_id);
CREATE INDEX shelf_items_date_read_idx ON shelf_items (user_id, coalesce(date_read, '1000-01-01'), book_id);
CREATE INDEX shelf_items_rating_idx ON shelf_items (user_id, coalesce(rating * 2, 0), book_id);
CREATE INDEX shelf_items_search_words_idx ON shelf_items USING gin (search_words) WITH (fastupdate = off);

CREATE TABLE shelf_imports (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  user_id bigint NOT NULL REFERENCES users,
  -- The time of the last progress. An unfinished import that makes none is enqueued again.
  updated_at timestamptz NOT NULL DEFAULT now(),
  row_count integer NOT NULL DEFAULT 0,
  processed_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'parsing'
    CHECK (status IN ('parsing', 'preview', 'running', 'completed', 'failed')),
  encoding text NOT NULL,
  -- Null once the file is parsed.
  file bytea,
  preview jsonb,
  shelf_mapping jsonb NOT NULL DEFAULT '[]',
  error jsonb
);
CREATE INDEX shelf_imports_user_id_idx ON shelf_imports (user_id);

-- The rows that are not applied yet. A batch deletes its rows in the transaction that applies them.
CREATE TABLE shelf_import_rows (
  import_id bigint NOT NULL REFERENCES shelf_imports ON DELETE CASCADE,
  row_number integer NOT NULL,
  content jsonb NOT NULL,
  PRIMARY KEY (import_id, row_number)
);

-- An imported review is on its author's profile and its book's page, and in no feed.
ALTER TABLE posts ADD is_imported boolean NOT NULL DEFAULT false;
DROP INDEX posts_author_id_id_idx, posts_public_id_idx;
CREATE INDEX posts_author_id_id_idx ON posts (author_id, id DESC) INCLUDE (is_imported)
  WHERE status = 'visible' AND club_id IS NULL;
CREATE INDEX posts_public_id_idx ON posts (id) INCLUDE (author_id, is_imported)
  WHERE status = 'visible' AND club_id IS NULL;
CREATE INDEX posts_reviews_idx ON posts (book_id, id) INCLUDE (author_id)
  WHERE kind = 'review' AND status = 'visible' AND club_id IS NULL;
