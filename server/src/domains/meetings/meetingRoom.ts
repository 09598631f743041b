import {
  MAX_MEETING_PARTICIPANTS,
  type ClientSignal,
  type MeetingEndReason,
} from '@derkenar/contract';
import pLimit from 'p-limit';
import type { ServerContext } from '../../core/context';
import { Conference } from './conference';
import { LEASE_SECONDS, releaseLease, renewLease, type Lease } from './leaseQueries';
import { flagQueries, selectParticipantAccess, type ParticipantAccess } from './queries';
import type { SignalSocket } from './signalSocket';
import { signMeetingToken, type MeetingClaims } from './tokens';

export type JoinSignal = Extract<ClientSignal, { type: 'join' }>;

/** A meeting that this instance hosts. It holds the lease and decides who is in the conference. */
export class MeetingRoom {
  private readonly conference: Conference;
  // One task at a time: an older read of access must not overwrite a newer one.
  private readonly runExclusively = pLimit(1);
  private readonly queuedTaskNames = new Set<string>();
  // Without the database no loss of access can be seen, so the room ends with its lease.
  private readonly leaseTimer = setTimeout(() => void this.close(), LEASE_SECONDS * 1000);
  private isClosed = false;

  constructor(
    private readonly context: ServerContext,
    private readonly lease: Lease,
    private readonly onClose: () => void,
  ) {
    this.conference = new Conference(context, () => this.requestLeaseRenewal());
  }

  admitParticipant(socket: SignalSocket, claims: MeetingClaims, join: JoinSignal): Promise<void> {
    return this.runExclusively(async () => {
      const access = await this.reconcileParticipants(claims);
      if (!access) return socket.close({ type: 'end', reason: 'access_lost' });
      const reason = access.refusal ?? this.findConflict(claims, join);
      if (reason) return socket.close({ type: 'end', reason });
      await flagQueries.hasJoined(this.context.database, { ...claims, value: true });
      if (this.isClosed || !socket.isOpen) return socket.close();

      const previous = this.conference.participants.find(({ userId }) => userId === claims.userId);
      if (previous) this.conference.removeParticipant(previous, 'joined_elsewhere');
      this.conference.addParticipant({ ...claims, socket, access, presence: join.presence });
      await this.extendLease();
    });
  }

  requestReconciliation(): void {
    this.enqueueTask('reconciliation', () => this.reconcileParticipants());
  }

  runHeartbeat(): void {
    const { activeCount, pendingCount } = this.runExclusively;
    if (this.conference.participants.length + activeCount + pendingCount === 0)
      return void this.close();
    this.requestLeaseRenewal();
    this.requestReconciliation();
    for (const participant of this.conference.participants) {
      void signMeetingToken(this.context.config, participant).then(token =>
        participant.socket.send({ type: 'token', token }),
      );
    }
  }

  /** Releases the lease. Participants reconnect, and the instance that they reach takes it. */
  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.leaseTimer);
    this.onClose();
    this.conference.disconnectAll();
    await releaseLease(this.context.database, this.lease).catch((error: unknown) =>
      this.context.logger.warn({ err: error }, 'meeting lease release failed'),
    );
  }

  /** Applies the policy to everyone in the room. Returns the access of `applicant`, if signed in. */
  private async reconcileParticipants(
    applicant?: MeetingClaims,
  ): Promise<ParticipantAccess | undefined> {
    const { participants } = this.conference;
    const subjects = applicant ? [...participants, applicant] : participants;
    const rows = await selectParticipantAccess(this.context.database, {
      eventId: this.lease.eventId,
      sessionIds: subjects.map(subject => subject.sessionId),
      userIds: subjects.map(subject => subject.userId),
    });
    for (const participant of participants) {
      const access = rows.find(row => row.sessionId === participant.sessionId);
      if (access && !access.refusal) participant.access = access;
      else this.conference.removeParticipant(participant, access?.refusal ?? 'access_lost');
    }
    this.conference.publishState();
    return rows.find(row => row.sessionId === applicant?.sessionId);
  }

  private findConflict(claims: MeetingClaims, { isRejoin }: JoinSignal): MeetingEndReason | null {
    const { participants } = this.conference;
    const previous = participants.find(({ userId }) => userId === claims.userId);
    if (!previous) return participants.length >= MAX_MEETING_PARTICIPANTS ? 'full' : null;
    return isRejoin && previous.sessionId !== claims.sessionId ? 'joined_elsewhere' : null;
  }

  private requestLeaseRenewal(): void {
    this.enqueueTask('lease renewal', () => this.extendLease());
  }

  private async extendLease(): Promise<void> {
    const userIds = this.conference.participants.map(participant => participant.userId);
    const rows = await renewLease(this.context.database, { ...this.lease, userIds });
    if (rows.length === 0) await this.close();
    else if (!this.isClosed) this.leaseTimer.refresh();
  }

  /** Does nothing while a task with the same `name` waits to start. */
  private enqueueTask(name: string, task: () => Promise<unknown>): void {
    if (this.queuedTaskNames.has(name)) return;
    this.queuedTaskNames.add(name);
    this.runExclusively(async () => {
      this.queuedTaskNames.delete(name);
      if (!this.isClosed) await task();
    }).catch((error: unknown) =>
      this.context.logger.warn({ err: error }, `meeting ${name} failed`),
    );
  }
}
