import { sql } from 'kysely';
import { defineQuery, type Params } from '../../../core/query';
import type { TermOverride } from '../../../policy/prohibitedTerms/queries';

export const upsertOverride = defineQuery(
  ({ text, level, matchMode, isRemoved }: Params<TermOverride>) => sql`
    insert into prohibited_term_overrides as overrides (text, level, match_mode, is_removed)
    values (${text}, ${level}, ${matchMode}, ${isRemoved})
    on conflict (text) do update set (level, match_mode, is_removed, revision) =
      (excluded.level, excluded.match_mode, excluded.is_removed, overrides.revision + 1)`,
);
