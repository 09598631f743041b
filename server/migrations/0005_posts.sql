CREATE TABLE posts (
  -- Ordered by publication time, and the cursor of every list of posts.
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  author_id bigint NOT NULL REFERENCES users,
  book_id bigint REFERENCES books,
  -- Null for the public audience.
  club_id bigint,
  published_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  edited_at timestamptz(3),
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  idempotency_key uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('text', 'review')),
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  text text NOT NULL,
  UNIQUE (idempotency_key, author_id),
  CHECK (kind <> 'review' OR book_id IS NOT NULL)
);
CREATE INDEX posts_author_id_id_idx ON posts (author_id, id DESC)
  WHERE status = 'visible' AND club_id IS NULL;
CREATE INDEX posts_public_id_idx ON posts (id) INCLUDE (author_id)
  WHERE status = 'visible' AND club_id IS NULL;
CREATE INDEX posts_book_id_id_idx ON posts (book_id, id) WHERE book_id IS NOT NULL;

CREATE TABLE likes (
  post_id bigint NOT NULL REFERENCES posts,
  user_id bigint NOT NULL REFERENCES users,
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX likes_post_id_id_idx ON likes (post_id, id);

CREATE TABLE comments (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  post_id bigint NOT NULL REFERENCES posts,
  author_id bigint NOT NULL REFERENCES users,
  parent_id bigint REFERENCES comments,
  -- Sorts each top-level comment together with its replies.
  thread_id bigint NOT NULL GENERATED ALWAYS AS (coalesce(parent_id, id)) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  edited_at timestamptz(3),
  idempotency_key uuid NOT NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  text text NOT NULL,
  UNIQUE (author_id, idempotency_key)
);
CREATE INDEX comments_post_id_thread_id_id_idx ON comments (post_id, thread_id, id);
