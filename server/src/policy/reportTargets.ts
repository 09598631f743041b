// Who may report an item, and what a case stores of it.
import type { CaseTarget, ReportTargetType } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { hash } from 'node:crypto';
import type { Transaction } from '../core/database';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  type Params,
  type Query,
} from '../core/query';
import { isBookHidden } from './bookVisibility';
import { isMessageVisible } from './chatVisibility';
import type { MediaParentType } from './mediaVisibility';
import {
  canOpenPost,
  type IdExpression,
  isCommentVisible,
  isPostManageable,
  isPublicPost,
} from './visibility';

const CONTEXT_MESSAGE_COUNT = 4;

interface TargetContent {
  authorId: string | null;
  text: string;
  mediaIds: string[];
  /** Every signed-in reader can read the text. */
  isPublic: boolean;
  isReportable: boolean;
}

/** Selects `text` followed by the photos' alt texts, and the photos' ids. */
function selectContent(
  text: RawBuilder<unknown>,
  parentType: MediaParentType,
  parentId: IdExpression,
): RawBuilder<unknown> {
  const photos = sql`from media where parent_type = ${parentType} and parent_id = ${parentId}`;
  return sql`concat_ws(e'\n', ${text}, (select string_agg(alt_text, e'\n' order by position) ${photos})) as text,
    array(select id ${photos} order by position) as "mediaIds"`;
}

const isPostPublic = sql`${isPublicPost('posts')} and not author.is_private`;

const pollOptionTexts = sql`(
  select string_agg(choice.text, e'\n' order by choice.id) from poll_options as choice where choice.poll_id = messages.poll_id
)`;

// A block never shields abuse: an account, and its messages and comments to the reporter, stay reportable.
const CONTENT_QUERIES: Record<
  ReportTargetType,
  Query<{ id: string; reporterId: string }, TargetContent | undefined>
> = {
  post: defineOptionalRowQuery(
    ({ id, reporterId }) => sql`
      select author.id as "authorId", ${selectContent(sql`posts.quotation_text, nullif(posts.text, '')`, 'post', id)},
        ${isPostPublic} as "isPublic", ${canOpenPost(reporterId, 'posts', 'author')} as "isReportable"
      from posts join users as author on author.id = posts.author_id
      where posts.id = ${id}`,
  ),
  comment: defineOptionalRowQuery(
    ({ id, reporterId }) => sql`
      select comments.author_id as "authorId", comments.text, '{}'::bigint[] as "mediaIds",
        ${isPostPublic} as "isPublic",
        comments.status = 'visible' and (
          (${canOpenPost(reporterId, 'posts', 'author')} and ${isCommentVisible(reporterId, 'comments')})
          or ${isPostManageable(reporterId, 'posts')}
          or ${reporterId} in (posts.author_id, parent.author_id)
        ) as "isReportable"
      from comments
      join posts on posts.id = comments.post_id
      join users as author on author.id = posts.author_id
      left join comments as parent on parent.id = comments.parent_id
      where comments.id = ${id}`,
  ),
  message: defineOptionalRowQuery(
    ({ id, reporterId }) => sql`
      select sender_id as "authorId", ${selectContent(sql`messages.text, ${pollOptionTexts}`, 'message', id)}, false as "isPublic",
        ${isMessageVisible(reporterId, id, { includesManaged: true })} or (status = 'visible' and exists (
          select from conversation_states as state
          where state.conversation_id = messages.conversation_id
            and state.user_id = ${reporterId} and state.other_user_id = messages.sender_id
        )) as "isReportable"
      from messages where id = ${id}`,
  ),
  user: defineOptionalRowQuery(
    ({ id }) => sql`
      select id as "authorId", ${selectContent(sql`display_name, '@' || handle, nullif(bio, '')`, 'avatar', id)},
        true as "isPublic", status <> 'deleted' as "isReportable"
      from users where id = ${id}`,
  ),
  club: defineOptionalRowQuery(
    ({ id }) => sql`
      select
        coalesce(
          (select user_id from memberships where club_id = clubs.id and role = 'admin' order by id limit 1),
          created_by
        ) as "authorId",
        ${selectContent(sql`name, district, nullif(description, ''), join_question`, 'club_cover', id)},
        is_listed as "isPublic", true as "isReportable"
      from clubs where id = ${id}`,
  ),
  book: defineOptionalRowQuery(
    ({ id }) => sql`
      select created_by as "authorId", '{}'::bigint[] as "mediaIds",
        array_to_string(array[title, subtitle] || author_names || translator_names || array[publisher_name, blurb], e'\n') as text,
        not is_listed and not ${isBookHidden('books')} as "isPublic", false as "isReportable"
      from books where id = ${id}`,
  ),
};

/** Orders every change to an item's cases, and with them to its visibility. */
export const lockTarget = defineQuery(
  ({ targetType, targetId }: Params<CaseTarget>) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${targetType}, ${targetId}))`,
);

/** Returns an item as it is now, with the hash of that version. */
export async function readTargetContent(
  transaction: Transaction,
  target: CaseTarget,
  reporterId = '0',
): Promise<(TargetContent & { contentHash: Buffer }) | undefined> {
  const content = await CONTENT_QUERIES[target.targetType](transaction, {
    id: target.targetId,
    reporterId,
  });
  return (
    content && {
      ...content,
      contentHash: hash('sha256', JSON.stringify([content.text, content.mediaIds]), 'buffer'),
    }
  );
}

/** Selects what a comment answers, or the messages before a message. */
function selectContext({ targetType, targetId }: Params<CaseTarget>): RawBuilder<string> {
  return sql`(
    select coalesce(jsonb_agg(jsonb_build_object('authorId', author_id::text, 'text', text) order by id), '[]')
    from (
      select item.* from comments as target, lateral (
        select id, author_id, text from posts where id = target.post_id
        union all
        select id, author_id, text from comments where id = target.parent_id
      ) as item where ${targetType} = 'comment' and target.id = ${targetId}
      union all
      select item.* from messages as target, lateral (
        select id, sender_id, text from messages where conversation_id = target.conversation_id and id < target.id
        order by id desc limit ${CONTEXT_MESSAGE_COUNT}
      ) as item where ${targetType} = 'message' and target.id = ${targetId}
    ) as related
    where text <> ''
  )`;
}

type CaseValues = CaseTarget & TargetContent & { contentHash: Buffer; flaggedWord?: string };

/** Adds a snapshot to the item's open case, which it creates if there is none. Needs `lockTarget`. */
export const upsertOpenCase = defineRowQuery((params: Params<CaseValues>) =>
  db
    .with('open_case', query =>
      query
        .insertInto('moderation_cases')
        .values({
          target_type: params.targetType,
          target_id: params.targetId,
          author_id: params.authorId,
          flagged_word: params.flaggedWord,
        })
        .onConflict(conflict =>
          conflict
            .columns(['target_id', 'target_type'])
            .where('action', 'is', null)
            .doUpdateSet({
              flagged_word: sql`coalesce(excluded.flagged_word, moderation_cases.flagged_word)`,
            }),
        )
        .returning('id'),
    )
    .with('snapshot', query =>
      query
        .insertInto('report_snapshots')
        .values({
          case_id: sql`(select id from open_case)`,
          content_hash: params.contentHash,
          text: params.text,
          media_ids: params.mediaIds,
          context: selectContext(params),
        })
        .onConflict(conflict => conflict.doNothing()),
    )
    .selectFrom('open_case')
    .select('id as caseId'),
);

/** Queues a stored item for moderators if it is public. */
export async function flagTarget(
  transaction: Transaction,
  target: CaseTarget,
  flaggedWord: string,
): Promise<void> {
  await lockTarget(transaction, target);
  const content = await readTargetContent(transaction, target);
  if (content?.isPublic) await upsertOpenCase(transaction, { ...target, ...content, flaggedWord });
}
