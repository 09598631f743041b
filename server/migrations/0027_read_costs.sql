-- Each of these small indexes holds the exceptions, so that a list reads no table row to learn
-- that an item is in the usual state.
CREATE INDEX users_deleted_id_idx ON users (id) WHERE status = 'deleted';
CREATE INDEX comments_not_visible_idx ON comments (id) WHERE status <> 'visible';
CREATE INDEX works_edition_count_idx ON works (id) INCLUDE (edition_count) WHERE edition_count <> 1;

DROP INDEX likes_post_id_id_idx;
CREATE INDEX likes_post_id_id_idx ON likes (post_id, id) INCLUDE (user_id, created_at);
