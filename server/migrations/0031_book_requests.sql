-- Derived from books: one row for each request_key that has an unlisted book.
CREATE TABLE book_requests (
  request_key bigint PRIMARY KEY,
  -- The oldest of those books.
  book_id bigint NOT NULL DEFAULT 0,
  reader_count integer NOT NULL DEFAULT 0
);

INSERT INTO book_requests
SELECT request_key, min(id), count(DISTINCT created_by) FROM books
WHERE NOT is_listed AND merged_into_id IS NULL AND request_key IS NOT NULL GROUP BY request_key;

CREATE INDEX book_requests_ranking_idx ON book_requests (reader_count DESC, book_id);
