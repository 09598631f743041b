-- With free space in its page, a like or comment updates a post without touching its indexes.
ALTER TABLE posts SET (fillfactor = 90);

-- Readers who may need an email summary. A scheduled job turns each due row into a summary job.
CREATE TABLE scheduled_email_summaries (
  user_id bigint PRIMARY KEY REFERENCES users,
  due_at timestamptz NOT NULL
);
CREATE INDEX scheduled_email_summaries_due_at_idx ON scheduled_email_summaries (due_at);
