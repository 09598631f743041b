function selectBook(bookIdColumn: string): string {
  return `(SELECT json_build_object('title', title, 'authors', author_names, 'isbn13', isbn13)
    FROM books WHERE books.id = ${bookIdColumn}) AS book`;
}

function selectHandle(userIdColumn: string): string {
  return `(SELECT handle FROM users WHERE users.id = ${userIdColumn} AND status <> 'deleted') AS handle`;
}

const POLL_OPTION = `(SELECT to_json(choice) FROM (SELECT text, starts_at, ${selectBook('book_id')}) AS choice)`;

/** The statement behind each JSON file of a reader's archive. `$1` is their id; `id` must be unique. */
export const EXPORT_FILES = {
  profile: `SELECT id, email, locale, handle, display_name, bio, city, age_band, is_private, sends_read_receipts,
    users.created_at FROM users JOIN accounts USING (id) WHERE id = $1`,
  shelves: `SELECT book_id AS id, ${selectBook('book_id')}, shelf, rating, current_page, note, is_private,
    created_at, updated_at FROM shelf_items WHERE user_id = $1`,
  readings: `SELECT id, ${selectBook('book_id')}, started_on, finished_on, outcome FROM readings WHERE user_id = $1`,
  bookSuggestions: `SELECT id, kind, ${selectBook('book_id')}, fields, status, reason, created_at FROM book_suggestions WHERE user_id = $1`,
  posts: `SELECT id, kind, text, quotation_text, quotation_page, ${selectBook('book_id')}, club_id, status, published_at, edited_at
    FROM posts WHERE author_id = $1 AND status <> 'deleted'`,
  comments: `SELECT id, post_id, parent_id, text, status, created_at, edited_at
    FROM comments WHERE author_id = $1 AND status <> 'deleted'`,
  likes: `SELECT post_id AS id, created_at FROM likes WHERE user_id = $1`,
  messages: `SELECT id, conversation_id, text, reply_to_id, shared_post_id, ${selectBook('shared_book_id')},
    status, sent_at, edited_at FROM messages WHERE sender_id = $1 AND status <> 'deleted'`,
  reactions: `SELECT message_id AS id, emoji FROM message_reactions WHERE user_id = $1`,
  following: `SELECT id, ${selectHandle('followee_id')}, state, created_at FROM follows WHERE follower_id = $1`,
  blocks: `SELECT id, ${selectHandle('target_id')}, created_at FROM blocks WHERE user_id = $1`,
  mutes: `SELECT id, ${selectHandle('target_id')}, created_at FROM mutes WHERE user_id = $1`,
  memberships: `SELECT club_id AS id, role, state, join_answer, updated_at FROM memberships WHERE user_id = $1`,
  clubs: `SELECT id, name, description, city, district, join_question, created_at FROM clubs WHERE created_by = $1`,
  clubInvites: `SELECT id, club_id, use_count, created_at FROM club_invites WHERE created_by = $1`,
  events: `SELECT events.id, club_id, title, description, place, starts_at, ends_at FROM events
    JOIN memberships USING (club_id) WHERE created_by = $1 AND user_id = $1 AND state = 'active'`,
  goals: `SELECT year::bigint AS id, book_count FROM reading_goals WHERE user_id = $1`,
  savedPosts: `SELECT post_id AS id FROM saved_posts WHERE user_id = $1`,
  polls: `SELECT id, club_id, question, ARRAY(SELECT ${POLL_OPTION} FROM poll_options WHERE poll_id = polls.id ORDER BY id) AS options
    FROM polls WHERE created_by = $1`,
  votes: `SELECT poll_id AS id, (SELECT ${POLL_OPTION} FROM poll_options WHERE id = option_id) AS option
    FROM poll_votes WHERE user_id = $1`,
  nominations: `SELECT id, club_id, ${selectBook('book_id')} FROM nominations WHERE user_id = $1`,
  rsvps: `SELECT event_id AS id, answer FROM rsvps WHERE user_id = $1`,
  reports: `SELECT case_id AS id, reason, note, created_at FROM reports WHERE reporter_id = $1`,
  appeals: `SELECT id, appeal_text, appeal_status FROM moderation_cases WHERE author_id = $1 AND appeal_text IS NOT NULL`,
  devices: `SELECT id, device_name, created_at, last_used_at FROM sessions WHERE account_id = $1`,
  photos: `SELECT id, parent_type, parent_id, alt_text, created_at FROM media WHERE uploader_id = $1 AND state = 'attached'`,
};
