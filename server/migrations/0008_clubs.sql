CREATE TABLE clubs (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  created_by bigint REFERENCES users,
  cover_media_id bigint REFERENCES media,
  current_book_id bigint REFERENCES books,
  pinned_post_id bigint REFERENCES posts,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Counts active memberships.
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
  meets_online boolean NOT NULL DEFAULT false,
  is_listed boolean NOT NULL DEFAULT true,
  is_archived boolean NOT NULL DEFAULT false,
  join_mode text NOT NULL CHECK (join_mode IN ('open', 'approval')),
  city text NOT NULL,
  name text NOT NULL,
  district text,
  -- The district in search form.
  district_key text,
  join_question text,
  description text NOT NULL DEFAULT '',
  search_vector tsvector NOT NULL DEFAULT '',
  idempotency_key uuid NOT NULL,
  UNIQUE (created_by, idempotency_key)
);
CREATE INDEX clubs_city_member_count_idx ON clubs (city, member_count, id);
CREATE INDEX clubs_member_count_idx ON clubs (member_count, id);
CREATE INDEX clubs_cover_media_id_idx ON clubs (cover_media_id);

-- Every change to a membership holds its club's row lock.
CREATE TABLE memberships (
  user_id bigint NOT NULL REFERENCES users,
  club_id bigint NOT NULL REFERENCES clubs,
  -- Renewed when the state changes. Messages from before an active membership's id count as read.
  id bigint NOT NULL DEFAULT create_time_ordered_id(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  role text NOT NULL CHECK (role IN ('admin', 'member')),
  state text NOT NULL CHECK (state IN ('requested', 'active', 'removed', 'left')),
  join_answer text,
  PRIMARY KEY (user_id, club_id),
  CHECK (role = 'member' OR state = 'active')
);
CREATE INDEX memberships_club_id_state_id_idx ON memberships (club_id, state, id) INCLUDE (user_id, role);
CREATE INDEX memberships_admin_idx ON memberships (club_id, id) WHERE role = 'admin';

CREATE TABLE club_invites (
  id bigint PRIMARY KEY DEFAULT create_time_ordered_id(),
  club_id bigint NOT NULL REFERENCES clubs,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  use_count integer NOT NULL DEFAULT 0,
  -- Stored as it is, because admins copy the link again.
  token text COLLATE "C" NOT NULL UNIQUE
);
CREATE INDEX club_invites_club_id_id_idx ON club_invites (club_id, id);

ALTER TABLE posts ADD FOREIGN KEY (club_id) REFERENCES clubs;
CREATE INDEX posts_club_id_id_idx ON posts (club_id, id) WHERE club_id IS NOT NULL;
