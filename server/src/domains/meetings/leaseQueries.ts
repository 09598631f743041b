import { sql } from 'kysely';
import { db, defineQuery, defineRowQuery, type Params } from '../../core/query';

export const LEASE_SECONDS = 15;

interface LeaseKey {
  eventId: string;
  hostId: string;
}

export interface Lease extends LeaseKey {
  hostUrl: string;
}

const leaseExpiry = sql<string>`now() + make_interval(secs => ${LEASE_SECONDS})`;

/** Takes the lease unless a host holds it, and returns the holder. */
export const acquireLease = defineRowQuery(({ eventId, hostId, hostUrl }: Params<Lease>) => {
  const isHeld = sql`meetings.lease_expires_at > now()`;
  return db
    .insertInto('meetings')
    .values({
      event_id: eventId,
      host_id: hostId,
      host_url: hostUrl,
      lease_expires_at: leaseExpiry,
    })
    .onConflict(conflict =>
      conflict
        .column('event_id')
        .doUpdateSet(
          Object.fromEntries(
            ['host_id', 'host_url', 'lease_expires_at', 'connected_user_ids'].map(column => [
              column,
              sql`case when ${isHeld} then meetings.${sql.ref(column)} else excluded.${sql.ref(column)} end`,
            ]),
          ),
        ),
    )
    .returning(['event_id as eventId', 'host_id as hostId', 'host_url as hostUrl']);
});

/** Returns no row when another host has taken the lease. */
export const renewLease = defineQuery((params: Params<LeaseKey & { userIds: string[] }>) =>
  db
    .updateTable('meetings')
    .set({ lease_expires_at: leaseExpiry, connected_user_ids: params.userIds })
    .where('event_id', '=', params.eventId)
    .where('host_id', '=', params.hostId)
    .returning('event_id'),
);

export const releaseLease = defineQuery(({ eventId, hostId }: Params<LeaseKey>) =>
  db
    .updateTable('meetings')
    .set({ lease_expires_at: sql`now()`, connected_user_ids: sql`'{}'` })
    .where('event_id', '=', eventId)
    .where('host_id', '=', hostId),
);
