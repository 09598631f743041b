import type { ClientSignal, MeetingEndReason, ServerSignal } from '@derkenar/contract';
import { isPublishOffer, removeCandidates } from '../../adapters/mediaEngine/clientDescription';
import type { MediaRoom, PeerEvent } from '../../adapters/mediaEngine/mediaEngine';
import type { ServerContext } from '../../core/context';
import { applyMute, buildParticipantList, buildRoute, type Participant } from './participant';

type NewParticipant = Omit<
  Participant,
  'peerId' | 'videoUserIds' | 'hasPublished' | 'lastListJson'
>;

/** Signals of a burst, such as everyone's answer to a join, share one update. */
const UPDATE_DELAY_MS = 15;

/** Connects a room's admitted participants to each other through the media engine. */
export class Conference {
  private readonly participantsByPeerId = new Map<string, Participant>();
  private mediaRoom: MediaRoom | undefined;
  private lastPeerId = 0;
  private updateTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly onParticipantRemoved: () => void,
  ) {}

  /** In join order. */
  get participants(): Participant[] {
    return [...this.participantsByPeerId.values()];
  }

  addParticipant(newParticipant: NewParticipant): void {
    const { socket, userId } = newParticipant;
    const peerId = String((this.lastPeerId += 1));
    const participant = {
      ...newParticipant,
      peerId,
      videoUserIds: [],
      hasPublished: false,
      lastListJson: '',
    };
    this.participantsByPeerId.set(peerId, participant);
    socket.addCloseListener(() => this.removeParticipant(participant));
    socket.setReceiver(signal => this.receiveSignal(participant, signal));
    const iceConfiguration = this.context.turnServer.createIceConfiguration(userId);
    socket.send({ type: 'joined', iceConfiguration });
    this.mediaRoom ??= this.createMediaRoom();
    this.publishState();
  }

  /** Without `reason`, the page reconnects. */
  removeParticipant({ peerId, socket }: Participant, reason?: MeetingEndReason): void {
    if (!this.participantsByPeerId.delete(peerId)) return;
    this.mediaRoom?.removePeer(peerId);
    socket.close(reason && { type: 'end', reason });
    this.scheduleUpdate();
    this.onParticipantRemoved();
  }

  /** Sends the routes to the engine, and each participant their list if it has changed. */
  publishState(): void {
    clearTimeout(this.updateTimer);
    this.updateTimer = undefined;
    const { participants } = this;
    participants.forEach(applyMute);
    this.mediaRoom?.setRoutes(participants.map(viewer => buildRoute(viewer, participants)));
    for (const viewer of participants) {
      const json = JSON.stringify({
        type: 'participants',
        participants: buildParticipantList(viewer, participants),
      } satisfies ServerSignal);
      if (json !== viewer.lastListJson) viewer.socket.sendJson(json);
      viewer.lastListJson = json;
    }
  }

  /** Releases the media room. Every page reconnects. */
  disconnectAll(): void {
    this.mediaRoom?.close();
    this.mediaRoom = undefined;
    for (const participant of this.participants) this.removeParticipant(participant);
  }

  private createMediaRoom(): MediaRoom {
    return this.context.mediaEngine.createRoom({
      onPeerEvent: event => this.receivePeerEvent(event),
      onFailure: error => {
        this.context.logger.error({ err: error }, 'media engine failed');
        this.disconnectAll();
      },
    });
  }

  private scheduleUpdate(): void {
    this.updateTimer ??= setTimeout(() => this.publishState(), UPDATE_DELAY_MS);
  }

  private receiveSignal(participant: Participant, signal: ClientSignal): void {
    switch (signal.type) {
      case 'join':
        return this.removeParticipant(participant);
      case 'publishOffer': {
        const sdp = removeCandidates(signal.sdp);
        if (participant.hasPublished || !isPublishOffer(sdp))
          return this.removeParticipant(participant, 'unsupported');
        participant.hasPublished = true;
        return this.mediaRoom?.addPeer(participant.peerId, sdp);
      }
      case 'subscribeAnswer':
        return this.mediaRoom?.acceptAnswer(participant.peerId, removeCandidates(signal.sdp));
      case 'presence':
        participant.presence = signal.presence;
        applyMute(participant);
        return this.scheduleUpdate();
      case 'selectVideos':
        participant.videoUserIds = signal.userIds;
        return this.scheduleUpdate();
    }
  }

  private receivePeerEvent(event: PeerEvent): void {
    const participant = this.participantsByPeerId.get(event.peerId);
    if (!participant) return;
    switch (event.type) {
      case 'publishAnswer':
        return participant.socket.send({ type: event.type, sdp: event.sdp });
      case 'subscribeOffer': {
        const tracks = event.tracks.flatMap(({ mid, sourceId }) => {
          const source = this.participantsByPeerId.get(sourceId);
          return source ? { mid, userId: source.userId } : [];
        });
        return participant.socket.send({ type: event.type, sdp: event.sdp, tracks });
      }
      case 'failure':
        if (event.reason)
          this.context.logger.warn({ reason: event.reason }, 'media connection failed');
        return this.removeParticipant(participant);
    }
  }
}
