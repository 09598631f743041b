-- Moderators' changes to the starting list, which ships in the code. A row replaces the starting
-- term of the same text. Rows are never deleted, so sum(revision) grows with every change.
CREATE TABLE prohibited_term_overrides (
  text text COLLATE "C" PRIMARY KEY,
  level text NOT NULL CHECK (level IN ('refuse', 'flag', 'allow')),
  match_mode text NOT NULL CHECK (match_mode IN ('word', 'turkish', 'english', 'prefix', 'substring')),
  is_removed boolean NOT NULL,
  revision integer NOT NULL DEFAULT 1
);
