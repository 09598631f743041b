-- Why other readers cannot see an unlisted book. 'suspension' ends with its reader's suspension.
ALTER TABLE books
  ADD restriction text CHECK (restriction IN ('refused_text', 'suspension', 'rejection')),
  ADD is_hidden boolean NOT NULL DEFAULT false;
UPDATE books SET restriction = 'refused_text' WHERE created_by IS NOT NULL AND has_refused_text;
ALTER TABLE books DROP has_refused_text;

-- The moderator's reason for a rejection.
ALTER TABLE book_suggestions ADD reason text;

ALTER TABLE moderation_cases
  DROP CONSTRAINT moderation_cases_target_type_check,
  ADD CHECK (target_type IN ('post', 'comment', 'message', 'user', 'club', 'book'));
CREATE INDEX moderation_cases_suspended_until_idx ON moderation_cases (suspended_until)
  WHERE target_type IN ('user', 'club');

-- The texts before the item when the snapshot was taken, as [{ authorId, text }].
ALTER TABLE report_snapshots ADD context jsonb NOT NULL DEFAULT '[]';
CREATE INDEX report_snapshots_context_idx ON report_snapshots USING gin (context jsonb_path_ops);

ALTER TABLE moderation_log
  ADD affected_user_id bigint REFERENCES users,
  ADD reason text,
  ADD suspension_days integer;
CREATE INDEX moderation_log_affected_user_id_idx ON moderation_log (affected_user_id);

-- The kind of item that a report's outcome is about.
ALTER TABLE notifications ADD target_type text;
