-- The reports and flags of one item that are decided together. Hiding and suspension derive from it.
CREATE TABLE moderation_cases (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  target_id bigint NOT NULL,
  author_id bigint REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  report_count integer NOT NULL DEFAULT 0,
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'message', 'user', 'club')),
  flagged_word text,
  -- Null while the case is open.
  action text CHECK (action IN ('dismiss', 'hide', 'suspend')),
  -- Orders decided cases by the time of their decision.
  decision_id bigint,
  decided_by bigint REFERENCES users,
  decided_at timestamptz(3),
  reason text,
  suspended_until timestamptz(3),
  appeal_text text,
  appeal_status text CHECK (appeal_status IN ('pending', 'accepted', 'rejected'))
);
CREATE INDEX moderation_cases_target_idx ON moderation_cases (target_id, target_type);
CREATE UNIQUE INDEX moderation_cases_open_target_key ON moderation_cases (target_id, target_type)
  WHERE action IS NULL;
CREATE INDEX moderation_cases_waiting_idx ON moderation_cases (id)
  WHERE action IS NULL OR appeal_status = 'pending';
CREATE INDEX moderation_cases_decision_id_idx ON moderation_cases (decision_id);
CREATE INDEX moderation_cases_author_id_id_idx ON moderation_cases (author_id, id);

CREATE TABLE reports (
  case_id bigint NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  reporter_id bigint NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  reason text NOT NULL CHECK (reason IN ('harassment', 'hate', 'spam', 'other')),
  note text,
  -- Identifies the version of the item that was reported.
  content_hash bytea NOT NULL,
  PRIMARY KEY (case_id, reporter_id)
);
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);

CREATE TABLE report_snapshots (
  case_id bigint NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  content_hash bytea NOT NULL,
  text text NOT NULL,
  -- These photos are not purged while the snapshot exists.
  media_ids bigint[] NOT NULL,
  PRIMARY KEY (case_id, content_hash)
);
CREATE INDEX report_snapshots_media_ids_idx ON report_snapshots USING gin (media_ids);

CREATE TABLE moderation_log (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  moderator_id bigint NOT NULL REFERENCES users,
  case_id bigint REFERENCES moderation_cases ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  action text NOT NULL,
  subject text NOT NULL
);
CREATE INDEX moderation_log_case_id_idx ON moderation_log (case_id);

ALTER TABLE users ADD is_hidden boolean NOT NULL DEFAULT false;
CREATE INDEX users_moderator_idx ON users (id) WHERE role = 'moderator';
CREATE INDEX users_suspended_idx ON users (id) WHERE status = 'suspended';
ALTER TABLE clubs ADD is_hidden boolean NOT NULL DEFAULT false;

ALTER TABLE posts ADD comment_policy text NOT NULL DEFAULT 'everyone'
  CHECK (comment_policy IN ('everyone', 'followed', 'closed'));
-- With posts_author_id_id_idx, this finds all of an author's posts.
CREATE INDEX posts_author_id_other_idx ON posts (author_id, id)
  WHERE status <> 'visible' OR club_id IS NOT NULL;

ALTER TABLE accounts ADD deleted_at timestamptz(3);
CREATE INDEX accounts_deleted_at_idx ON accounts (deleted_at) WHERE deleted_at IS NOT NULL;

-- Keyed hashes of the addresses of purged accounts that were suspended.
CREATE TABLE refused_addresses (email_hash bytea PRIMARY KEY);
