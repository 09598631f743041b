-- Finds the unlisted books that an approved ISBN absorbs.
CREATE INDEX books_claimed_isbn13_idx ON books (claimed_isbn13) WHERE claimed_isbn13 IS NOT NULL;

-- One index for each view of the moderation queue, which is then counted from the index alone.
DROP INDEX moderation_cases_waiting_idx;
CREATE INDEX moderation_cases_reports_idx ON moderation_cases (id) INCLUDE (author_id)
  WHERE action IS NULL AND (report_count > 0 OR flagged_word IS NULL);
CREATE INDEX moderation_cases_flags_idx ON moderation_cases (id) INCLUDE (author_id)
  WHERE action IS NULL AND report_count = 0 AND flagged_word IS NOT NULL;
CREATE INDEX moderation_cases_appeals_idx ON moderation_cases (id) INCLUDE (author_id)
  WHERE appeal_status = 'pending' AND action IS NOT NULL;

-- Without shelf in the key's index, the planner finds one book's shelf by reading all of the
-- reader's entries in shelf_items_user_id_updated_at_idx.
ALTER TABLE readings DROP CONSTRAINT readings_user_id_book_id_fkey;
ALTER TABLE shelf_items
  DROP CONSTRAINT shelf_items_pkey,
  ADD PRIMARY KEY (user_id, book_id) INCLUDE (shelf);
ALTER TABLE readings
  ADD FOREIGN KEY (user_id, book_id) REFERENCES shelf_items ON UPDATE CASCADE ON DELETE CASCADE;

-- Likewise, after a vacuum it finds one membership by reading the whole club in
-- memberships_club_id_state_id_idx.
ALTER TABLE memberships
  DROP CONSTRAINT memberships_pkey,
  ADD PRIMARY KEY (user_id, club_id) INCLUDE (role, state);
