-- What one member adds to the totals of one club book. A member who adds nothing has no row.
CREATE TABLE club_book_readers (
  club_book_id bigint NOT NULL,
  user_id bigint NOT NULL,
  rating real,
  -- Decimal, so that a running sum stays exact.
  fraction numeric(7, 6)
);

-- The counts and sums of club_book_readers. A missing row means zero.
CREATE TABLE club_book_totals (
  club_book_id bigint PRIMARY KEY REFERENCES club_books ON DELETE CASCADE,
  rating_sum double precision NOT NULL,
  rating_count integer NOT NULL,
  fraction_count integer NOT NULL,
  fraction_sum numeric NOT NULL
) WITH (fillfactor = 80);

WITH entry AS MATERIALIZED (
  SELECT user_id, work_id,
    (array_agg(rating ORDER BY rated_at DESC, book_id DESC) FILTER (WHERE rating IS NOT NULL))[1] AS rating,
    coalesce(max(fraction) FILTER (WHERE shelf = 'reading'), max(fraction)) AS fraction
  FROM books JOIN shelf_items ON book_id = books.id, LATERAL (
    SELECT CASE WHEN shelf = 'read' THEN 1
      WHEN current_page > 0 AND page_count > 0 THEN least(current_page::numeric / page_count, 1) END AS fraction
  ) AS progress
  WHERE NOT is_private AND work_id IN (SELECT work_id FROM club_books JOIN books ON books.id = club_books.book_id)
  GROUP BY user_id, work_id
)
INSERT INTO club_book_readers
SELECT * FROM (
  SELECT club_books.id, user_id, rating,
    CASE WHEN coalesce(shares_progress, NOT users.is_private) THEN fraction END AS fraction
  FROM entry JOIN memberships USING (user_id) JOIN club_books USING (club_id)
  JOIN books ON books.id = club_books.book_id AND books.work_id = entry.work_id
  JOIN users ON users.id = user_id
  WHERE memberships.state = 'active'
) AS reader
WHERE rating IS NOT NULL OR fraction IS NOT NULL;

ALTER TABLE club_book_readers
  ADD PRIMARY KEY (user_id, club_book_id),
  ADD FOREIGN KEY (club_book_id) REFERENCES club_books ON DELETE CASCADE,
  ADD FOREIGN KEY (user_id) REFERENCES users;
CREATE INDEX club_book_readers_fraction_idx ON club_book_readers (club_book_id, fraction DESC, user_id);

INSERT INTO club_book_totals
SELECT club_book_id, coalesce(sum(rating::float8), 0), count(rating), count(fraction), coalesce(sum(fraction), 0)
FROM club_book_readers GROUP BY club_book_id;

-- A page count is the denominator of a fraction, and imports, merges and moderators all change it.
CREATE FUNCTION enqueue_club_totals_refresh() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM club_books WHERE book_id = ANY (ARRAY(SELECT id FROM books WHERE work_id = NEW.work_id))) THEN
    PERFORM graphile_worker.add_job('refresh_club_totals', json_build_object('workId', NEW.work_id::text));
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_club_totals AFTER UPDATE OF page_count ON books FOR EACH ROW
  WHEN (OLD.page_count IS DISTINCT FROM NEW.page_count) EXECUTE FUNCTION enqueue_club_totals_refresh();

ALTER TABLE poll_options
  ADD vote_count integer NOT NULL DEFAULT 0 CHECK (vote_count >= 0),
  -- The event that an admin created from this option's date.
  ADD event_id bigint REFERENCES events;
UPDATE poll_options SET vote_count = total.count
FROM (SELECT option_id, count(*) FROM poll_votes GROUP BY option_id) AS total WHERE id = total.option_id;

ANALYZE club_book_readers, club_book_totals;
