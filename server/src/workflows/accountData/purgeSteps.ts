// What the purge does with every column that references an account. `$1` is the account's id.

/** The deleted reader to whom tombstones pass. */
export const PLACEHOLDER_USER_ID = 0;

export interface PurgeStep {
  /** `table.column` of each reference that the step removes. A test compares them with the schema. */
  references: string[];
  statement: string;
}

function buildStep(
  reference: string,
  buildStatement: (table: string, column: string) => string,
): PurgeStep {
  const [table = '', column = ''] = reference.split('.');
  return { references: [reference], statement: buildStatement(table, column) };
}

function deleteRows(reference: string): PurgeStep {
  return buildStep(reference, (table, column) => `DELETE FROM ${table} WHERE ${column} = $1`);
}

function reassignToPlaceholder(reference: string, ...otherAssignments: string[]): PurgeStep {
  return buildStep(
    reference,
    (table, column) =>
      `UPDATE ${table} SET ${[`${column} = ${PLACEHOLDER_USER_ID}`, ...otherAssignments].join()} WHERE ${column} = $1`,
  );
}

function createStatementStep(statement: string): PurgeStep {
  return { references: [], statement };
}

const TOMBSTONE = `status = 'deleted', text = '', edited_at = NULL, spoiler_book_id = NULL, idempotency_key = gen_random_uuid()`;

const OWN_POLL_OPTION_IDS =
  'SELECT id FROM poll_options WHERE poll_id IN (SELECT id FROM polls WHERE created_by = $1)';

export const PURGE_STEPS: PurgeStep[] = [
  ...[
    'notifications.recipient_id',
    'notifications.actor_id',
    'withdrawn_notifications.recipient_id',
    'withdrawn_notifications.actor_id',
    'notification_inboxes.user_id',
    'email_summaries.user_id',
    'scheduled_email_summaries.user_id',
    'blocks.user_id',
    'blocks.target_id',
    'mutes.user_id',
    'mutes.target_id',
    'shelf_items.user_id',
    'shelf_imports.user_id',
    'reading_goals.user_id',
    'book_suggestions.user_id',
    'rsvps.user_id',
    'club_invites.created_by',
    'saved_posts.user_id',
    'nominations.user_id',
    'meeting_participants.user_id',
    'message_reactions.user_id',
    'sessions.account_id',
    'identities.account_id',
    'exchange_codes.account_id',
  ].map(deleteRows),

  createStatementStep(`UPDATE users SET following_count = following_count - 1
    WHERE id IN (SELECT follower_id FROM follows WHERE followee_id = $1 AND state = 'active')`),
  deleteRows('follows.followee_id'),
  createStatementStep(`UPDATE users SET follower_count = follower_count - 1
    WHERE id IN (SELECT followee_id FROM follows WHERE follower_id = $1 AND state = 'active')`),
  deleteRows('follows.follower_id'),

  createStatementStep(`UPDATE clubs SET member_count = member_count - 1
    WHERE id IN (SELECT club_id FROM memberships WHERE user_id = $1 AND state = 'active')`),
  deleteRows('memberships.user_id'),
  createStatementStep(`UPDATE club_book_totals AS total SET
      rating_sum = rating_sum - coalesce(rating, 0), rating_count = rating_count - num_nonnulls(rating),
      fraction_sum = fraction_sum - coalesce(fraction, 0), fraction_count = fraction_count - num_nonnulls(fraction)
    FROM club_book_readers AS reader WHERE user_id = $1 AND reader.club_book_id = total.club_book_id`),
  deleteRows('club_book_readers.user_id'),
  createStatementStep(`UPDATE poll_options SET vote_count = vote_count - 1
    WHERE id IN (SELECT option_id FROM poll_votes WHERE user_id = $1)`),
  deleteRows('poll_votes.user_id'),
  // Other readers' shelves, posts and clubs can refer to an unlisted book, so its bibliographic facts stay.
  createStatementStep('UPDATE books SET blurb = NULL WHERE created_by = $1 AND NOT is_listed'),
  reassignToPlaceholder('books.created_by', 'origin_key = NULL, request_key = NULL'),
  reassignToPlaceholder('clubs.created_by', 'idempotency_key = gen_random_uuid()'),
  createStatementStep(`DELETE FROM poll_votes WHERE option_id IN (${OWN_POLL_OPTION_IDS})`),
  createStatementStep(`DELETE FROM poll_options WHERE id IN (${OWN_POLL_OPTION_IDS})`),
  reassignToPlaceholder('polls.created_by', `question = ''`, 'idempotency_key = gen_random_uuid()'),
  reassignToPlaceholder('events.created_by', 'idempotency_key = gen_random_uuid()'),

  createStatementStep(
    `DELETE FROM message_reactions WHERE message_id IN (SELECT id FROM messages WHERE sender_id = $1)`,
  ),
  // Every message leaves a tombstone with a new sequence number, so that phones drop their copies.
  createStatementStep(`WITH numbered AS (
      SELECT id, conversation_id, row_number() OVER (PARTITION BY conversation_id ORDER BY id DESC) AS number
      FROM messages WHERE sender_id = $1
    ), advanced AS (
      UPDATE conversations SET sequence = sequence + total.count
      FROM (SELECT conversation_id, count(*) FROM numbered GROUP BY 1) AS total
      WHERE conversations.id = total.conversation_id RETURNING id, sequence
    )
    UPDATE messages SET sequence = advanced.sequence - numbered.number + 1
    FROM numbered JOIN advanced ON advanced.id = numbered.conversation_id WHERE messages.id = numbered.id`),
  reassignToPlaceholder(
    'messages.sender_id',
    TOMBSTONE,
    `search_vector = '', has_photo = false, is_pinned = false`,
    'reply_to_id = NULL, shared_post_id = NULL, shared_book_id = NULL',
  ),
  createStatementStep(`UPDATE conversations SET direct_key = id::text
    WHERE id IN (SELECT conversation_id FROM conversation_states WHERE user_id = $1 AND other_user_id IS NOT NULL)`),
  reassignToPlaceholder('conversation_states.other_user_id'),
  deleteRows('conversation_states.user_id'),

  createStatementStep(
    `UPDATE posts SET like_count = like_count - 1 WHERE id IN (SELECT post_id FROM likes WHERE user_id = $1)`,
  ),
  deleteRows('likes.user_id'),
  createStatementStep(`UPDATE posts SET comment_count = comment_count - total.count
    FROM (SELECT post_id, count(*) FROM comments WHERE author_id = $1 AND status = 'visible' GROUP BY 1) AS total
    WHERE posts.id = total.post_id`),
  createStatementStep(`DELETE FROM comments WHERE author_id = $1 AND NOT EXISTS (
    SELECT FROM comments AS reply
    WHERE reply.post_id = comments.post_id AND reply.parent_id = comments.id AND reply.author_id <> $1)`),
  reassignToPlaceholder('comments.author_id', TOMBSTONE),
  createStatementStep(
    `DELETE FROM likes WHERE post_id IN (SELECT id FROM posts WHERE author_id = $1)`,
  ),
  // Comments, shares, pins and notifications can all refer to a post.
  reassignToPlaceholder(
    'posts.author_id',
    TOMBSTONE,
    `kind = 'text', quotation_text = NULL, book_id = NULL, club_id = NULL, like_count = 0`,
  ),

  // A case's count keeps a purged reporter, so that a hidden item still waits for a moderator.
  deleteRows('reports.reporter_id'),
  createStatementStep(
    `DELETE FROM moderation_cases WHERE author_id = $1 AND target_type <> 'club'`,
  ),
  reassignToPlaceholder('moderation_cases.author_id', 'appeal_text = NULL, appeal_status = NULL'),
  reassignToPlaceholder('moderation_cases.decided_by'),
  reassignToPlaceholder('moderation_log.moderator_id'),
  // A reason can quote or describe the reader.
  reassignToPlaceholder('moderation_log.affected_user_id', 'reason = NULL'),
  createStatementStep(`UPDATE report_snapshots
    SET context = jsonb_path_query_array(context, '$[*] ? (@.authorId != $id)', jsonb_build_object('id', $1::text))
    WHERE context @> jsonb_build_array(jsonb_build_object('authorId', $1::text))`),

  createStatementStep(
    `UPDATE clubs SET cover_media_id = NULL WHERE cover_media_id IN (SELECT id FROM media WHERE uploader_id = $1)`,
  ),
  createStatementStep(
    `DELETE FROM report_snapshots WHERE media_ids && ARRAY(SELECT id FROM media WHERE uploader_id = $1)`,
  ),
  // The photo purge then deletes the files and the rows.
  reassignToPlaceholder(
    'media.uploader_id',
    `state = 'discarded', parent_type = NULL, parent_id = NULL, alt_text = NULL`,
  ),

  // The account's rate limits expired a day after its deletion, and an hourly job removed them.
  deleteRows('users.id'),
  createStatementStep('DELETE FROM accounts WHERE id = $1'),
];
