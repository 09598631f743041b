CREATE TABLE reading_goals (
  user_id bigint NOT NULL REFERENCES users,
  year integer NOT NULL,
  book_count integer NOT NULL CHECK (book_count > 0),
  PRIMARY KEY (user_id, year)
);

-- A reread that ends without a date leaves the earlier reading's date on the shelf.
CREATE OR REPLACE FUNCTION find_date_read(bigint, bigint) RETURNS date LANGUAGE sql STABLE AS $$
  SELECT finished_on FROM readings
  WHERE user_id = $1 AND book_id = $2 AND outcome = 'finished' AND finished_on IS NOT NULL
  ORDER BY id DESC LIMIT 1
$$;

-- Triggers copy these from books and shelf_items, so that a reading's row alone gives its share of the totals.
ALTER TABLE readings
  ADD rating real,
  ADD page_count integer,
  ADD author_names text[],
  ADD translator_names text[];

UPDATE readings
SET rating = item.rating, page_count = books.page_count,
  author_names = books.author_names, translator_names = books.translator_names
FROM shelf_items AS item JOIN books ON books.id = item.book_id
WHERE item.user_id = readings.user_id AND item.book_id = readings.book_id;

CREATE FUNCTION copy_entry_to_reading() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT rating, page_count, author_names, translator_names
  INTO NEW.rating, NEW.page_count, NEW.author_names, NEW.translator_names
  FROM shelf_items JOIN books ON books.id = book_id WHERE user_id = NEW.user_id AND book_id = NEW.book_id;
  RETURN NEW;
END $$;
CREATE TRIGGER copy_entry BEFORE INSERT OR UPDATE OF book_id ON readings
  FOR EACH ROW EXECUTE FUNCTION copy_entry_to_reading();

CREATE FUNCTION refresh_readings_of_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE readings SET rating = NEW.rating WHERE user_id = NEW.user_id AND book_id = NEW.book_id;
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_readings AFTER UPDATE OF rating ON shelf_items FOR EACH ROW
  WHEN (OLD.rating IS DISTINCT FROM NEW.rating) EXECUTE FUNCTION refresh_readings_of_entry();

CREATE FUNCTION refresh_readings_of_book() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE readings SET book_id = book_id
  WHERE book_id = NEW.id AND user_id IN (SELECT user_id FROM shelf_items WHERE book_id = NEW.id);
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_readings AFTER UPDATE OF page_count, author_names, translator_names ON books FOR EACH ROW
  WHEN ((OLD.page_count, OLD.author_names, OLD.translator_names)
    IS DISTINCT FROM (NEW.page_count, NEW.author_names, NEW.translator_names))
  EXECUTE FUNCTION refresh_readings_of_book();

-- Each reader's dated, finished readings, counted by year. A row goes with its last reading.
CREATE TABLE reading_totals (
  user_id bigint NOT NULL,
  year integer NOT NULL,
  dimension text COLLATE "C" NOT NULL CHECK (dimension IN ('month', 'rating', 'author', 'translator')),
  -- A month's number, a rating in half stars, or a name.
  key text COLLATE "C" NOT NULL,
  book_count integer NOT NULL,
  page_count bigint NOT NULL,
  PRIMARY KEY (user_id, year, dimension, key)
);
CREATE INDEX reading_totals_ranking_idx
  ON reading_totals (user_id, year, dimension, book_count DESC, page_count DESC, key) WHERE book_count > 0;
CREATE INDEX reading_totals_empty_idx ON reading_totals (user_id) WHERE book_count = 0;

CREATE FUNCTION list_reading_keys(reading readings) RETURNS TABLE (year integer, dimension text, key text)
LANGUAGE sql IMMUTABLE AS $$
  SELECT extract(year FROM reading.finished_on)::integer, dimension, left(key, 300)
  FROM (
    VALUES ('month', ARRAY[extract(month FROM reading.finished_on)::text]),
      ('rating', ARRAY[(reading.rating * 2)::integer::text]),
      ('author', reading.author_names),
      ('translator', reading.translator_names)
  ) AS list (dimension, keys), unnest(keys) AS key
  WHERE reading.outcome = 'finished' AND reading.finished_on IS NOT NULL AND key IS NOT NULL
$$;

INSERT INTO reading_totals
SELECT user_id, year, dimension, key, count(*), sum(coalesce(page_count, 0))
FROM readings, list_reading_keys(readings) GROUP BY 1, 2, 3, 4;

CREATE FUNCTION refresh_reading_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added readings[];
  removed readings[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    added := ARRAY(SELECT ROW(new_rows.*)::readings FROM new_rows WHERE finished_on IS NOT NULL);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removed := ARRAY(SELECT ROW(old_rows.*)::readings FROM old_rows WHERE finished_on IS NOT NULL);
  END IF;
  IF cardinality(added || removed) = 0 THEN RETURN NULL; END IF;

  INSERT INTO reading_totals AS total
  SELECT (reading).user_id, year, dimension, key, sum(sign), sum(sign * coalesce((reading).page_count, 0))
  FROM (SELECT unnest(added), 1 UNION ALL SELECT unnest(removed), -1) AS change (reading, sign),
    list_reading_keys(reading)
  -- Sorted, so that concurrent statements lock rows in one order.
  GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
  ON CONFLICT (user_id, year, dimension, key) DO UPDATE
  SET book_count = total.book_count + excluded.book_count, page_count = total.page_count + excluded.page_count;

  DELETE FROM reading_totals WHERE book_count = 0 AND user_id = ANY (ARRAY(SELECT user_id FROM unnest(removed)));
  RETURN NULL;
END $$;
CREATE TRIGGER count_inserted AFTER INSERT ON readings REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION refresh_reading_totals();
CREATE TRIGGER count_updated AFTER UPDATE ON readings REFERENCING NEW TABLE AS new_rows OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION refresh_reading_totals();
CREATE TRIGGER count_deleted AFTER DELETE ON readings REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION refresh_reading_totals();
