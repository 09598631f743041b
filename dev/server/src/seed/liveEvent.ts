import type { Client } from 'pg';
import { readSampleReaders } from './sampleData';

const TITLE = 'Raif Efendi’nin Defteri';
const DESCRIPTION = 'Ay ortası buluşmamız. 110. sayfaya kadar konuşuyoruz.';

/**
 * Gives the first test login's sample club an online event that has started and lasts at least
 * another hour. It changes nothing in a database without that reader and club.
 */
export async function ensureLiveEvent(client: Pick<Client, 'query'>): Promise<void> {
  const admin = readSampleReaders().find(reader => reader.isTestLogin);

  await client.query(
    `INSERT INTO events (club_id, created_by, book_id, starts_at, ends_at, mode, title, description, idempotency_key)
     SELECT clubs.id, clubs.created_by, clubs.current_book_id, date_trunc('hour', now()),
            date_trunc('hour', now()) + interval '3 hours', 'online', $2, $3, gen_random_uuid()
     FROM (
       SELECT clubs.* FROM clubs JOIN accounts ON accounts.id = clubs.created_by
       WHERE accounts.email = $1 ORDER BY clubs.id LIMIT 1
     ) AS clubs
     WHERE NOT clubs.is_archived AND NOT EXISTS (
       SELECT FROM events
       WHERE club_id = clubs.id AND mode = 'online' AND NOT is_cancelled
         AND starts_at <= now() AND ends_at > now() + interval '1 hour'
     )`,
    [admin?.email, TITLE, DESCRIPTION],
  );
}
