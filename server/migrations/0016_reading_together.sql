ALTER TABLE posts
  ADD is_spoiler boolean NOT NULL DEFAULT false,
  ADD spoiler_book_id bigint REFERENCES books,
  ADD spoiler_page integer,
  ADD spoiler_fraction double precision;

ALTER TABLE comments
  ADD is_spoiler boolean NOT NULL DEFAULT false,
  ADD spoiler_book_id bigint REFERENCES books,
  ADD spoiler_page integer,
  ADD spoiler_fraction double precision;

ALTER TABLE messages
  ADD is_spoiler boolean NOT NULL DEFAULT false,
  ADD spoiler_book_id bigint REFERENCES books,
  ADD spoiler_page integer,
  ADD spoiler_fraction double precision;

ALTER TABLE posts
  DROP CONSTRAINT posts_kind_check,
  ADD CONSTRAINT posts_kind_check CHECK (kind IN ('text', 'review', 'quotation')),
  ADD quotation_text text,
  ADD quotation_page integer;
CREATE INDEX posts_quotations_idx ON posts (book_id, id) WHERE kind = 'quotation';

CREATE TABLE saved_posts (
  user_id bigint NOT NULL REFERENCES users,
  post_id bigint NOT NULL REFERENCES posts,
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX saved_posts_user_id_id_idx ON saved_posts (user_id, id);

-- Each book that was a club's current one.
CREATE TABLE club_books (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  club_id bigint NOT NULL REFERENCES clubs,
  book_id bigint NOT NULL REFERENCES books,
  started_at timestamptz(3) NOT NULL DEFAULT now(),
  finished_at timestamptz(3)
);
CREATE INDEX club_books_club_id_id_idx ON club_books (club_id, id);
CREATE UNIQUE INDEX club_books_current_key ON club_books (club_id) WHERE finished_at IS NULL;
INSERT INTO club_books (club_id, book_id) SELECT id, current_book_id FROM clubs WHERE current_book_id IS NOT NULL;

-- Null follows the account: a private one hides its progress.
ALTER TABLE memberships ADD shares_progress boolean;

CREATE TABLE schedule_sections (
  club_book_id bigint NOT NULL REFERENCES club_books,
  -- Null for the club's first channel.
  channel_id bigint REFERENCES conversations,
  -- Null once the section is announced.
  announce_at timestamptz,
  first_page integer NOT NULL,
  last_page integer NOT NULL CHECK (last_page >= first_page),
  due_on date NOT NULL,
  PRIMARY KEY (club_book_id, first_page)
);
CREATE INDEX schedule_sections_announce_at_idx ON schedule_sections (announce_at) WHERE announce_at IS NOT NULL;

CREATE TABLE nominations (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  club_id bigint NOT NULL REFERENCES clubs,
  book_id bigint NOT NULL REFERENCES books,
  user_id bigint NOT NULL REFERENCES users
);
CREATE INDEX nominations_club_id_id_idx ON nominations (club_id, id);

CREATE TABLE polls (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  club_id bigint NOT NULL REFERENCES clubs,
  created_by bigint NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  closes_at timestamptz,
  question text NOT NULL,
  idempotency_key uuid NOT NULL,
  UNIQUE (created_by, idempotency_key)
);
CREATE INDEX polls_club_id_id_idx ON polls (club_id, id);

CREATE TABLE poll_options (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  poll_id bigint NOT NULL REFERENCES polls,
  book_id bigint REFERENCES books,
  starts_at timestamptz(3),
  text text
);
CREATE INDEX poll_options_poll_id_idx ON poll_options (poll_id);

CREATE TABLE poll_votes (
  user_id bigint NOT NULL REFERENCES users,
  poll_id bigint NOT NULL REFERENCES polls,
  option_id bigint NOT NULL REFERENCES poll_options,
  PRIMARY KEY (user_id, poll_id)
);
CREATE INDEX poll_votes_option_id_idx ON poll_votes (option_id);

ALTER TABLE messages ADD poll_id bigint REFERENCES polls;

CALL follow_book_merges('posts', 'spoiler_book_id');
CALL follow_book_merges('comments', 'spoiler_book_id');
CALL follow_book_merges('messages', 'spoiler_book_id');
CALL follow_book_merges('club_books', 'book_id');
CALL follow_book_merges('nominations', 'book_id');
CALL follow_book_merges('poll_options', 'book_id');
