import type { IceConfiguration, ServerSignal } from '@derkenar/contract';
import pLimit from 'p-limit';
import { getVideoEncoding, type PacketTotals } from './videoQuality';

const CONNECT_TIMEOUT_MS = 20_000;
/** A connection that lost a few ICE checks often recovers by itself. */
const DISCONNECT_TIMEOUT_MS = 2000;

interface MediaListener {
  onConnected(): void;
  onFailure(this: void): void;
}

export interface RemoteMedia {
  stream: MediaStream;
  audioReceiver: RTCRtpReceiver;
}

/** The two peer connections of one signalling socket: one publishes and one subscribes. */
export class MediaConnection {
  /** Keyed by user id. */
  remoteMedia = new Map<string, RemoteMedia>();
  private readonly publisher: RTCPeerConnection;
  private readonly subscriber: RTCPeerConnection;
  private readonly senders: Record<'audio' | 'video', RTCRtpSender>;
  private readonly streamsByMid = new Map<string | null, MediaStream | undefined>();
  private readonly failureTimers = new Map<RTCPeerConnection, number>();
  private readonly runExclusively = pLimit(1);
  private encodingJson = '';

  constructor(
    iceConfiguration: IceConfiguration,
    private readonly listener: MediaListener,
  ) {
    this.publisher = this.createPeerConnection(iceConfiguration);
    this.subscriber = this.createPeerConnection(iceConfiguration);
    this.subscriber.ontrack = ({ transceiver, streams }) =>
      this.streamsByMid.set(transceiver.mid, streams[0]);
    // Both sections exist from the start, so turning a device on needs no negotiation.
    this.senders = {
      audio: this.addSender('audio', 'high'),
      video: this.addSender('video', 'low'),
    };
  }

  async createPublishOffer(): Promise<string> {
    await this.publisher.setLocalDescription();
    this.setFailureTimer(this.publisher, CONNECT_TIMEOUT_MS);
    return this.publisher.localDescription?.sdp ?? '';
  }

  acceptPublishAnswer(sdp: string): Promise<void> {
    return this.publisher.setRemoteDescription({ type: 'answer', sdp });
  }

  async answerSubscribeOffer(
    offer: Extract<ServerSignal, { type: 'subscribeOffer' }>,
  ): Promise<string> {
    await this.subscriber.setRemoteDescription({ type: 'offer', sdp: offer.sdp });
    await this.subscriber.setLocalDescription();
    this.remoteMedia = new Map();
    for (const { mid, receiver } of this.subscriber.getTransceivers()) {
      const userId = offer.tracks.find(track => track.mid === mid)?.userId;
      const stream = this.streamsByMid.get(mid);
      if (userId && stream && receiver.track.kind === 'audio')
        this.remoteMedia.set(userId, { stream, audioReceiver: receiver });
    }
    return this.subscriber.localDescription?.sdp ?? '';
  }

  publishTracks(
    audio: MediaStreamTrack | null,
    video: MediaStreamTrack | null,
    participantCount: number,
  ): void {
    this.runExclusively(async () => {
      if (this.senders.audio.track !== audio) await this.senders.audio.replaceTrack(audio);
      if (this.senders.video.track !== video) await this.senders.video.replaceTrack(video);
      const encoding = getVideoEncoding(participantCount, video?.getSettings().width);
      if (!video || JSON.stringify(encoding) === this.encodingJson) return;
      // Negotiation would invalidate the parameters between their read and their write.
      if (this.publisher.connectionState !== 'connected') return;
      this.encodingJson = JSON.stringify(encoding);
      const parameters = this.senders.video.getParameters();
      Object.assign(parameters.encodings[0] ?? {}, encoding);
      await this.senders.video.setParameters(parameters);
    }).catch(this.listener.onFailure);
  }

  async readPacketTotals(): Promise<PacketTotals> {
    const totals = { receivedCount: 0, lostCount: 0 };
    (await this.subscriber.getStats()).forEach((stats: RTCInboundRtpStreamStats) => {
      if (stats.type !== 'inbound-rtp') return;
      totals.receivedCount += stats.packetsReceived ?? 0;
      totals.lostCount += stats.packetsLost ?? 0;
    });
    return totals;
  }

  close(): void {
    this.failureTimers.forEach(timer => clearTimeout(timer));
    this.publisher.close();
    this.subscriber.close();
  }

  private addSender(kind: 'audio' | 'video', priority: RTCPriorityType): RTCRtpSender {
    const sendEncodings = [{ priority, networkPriority: priority }];
    return this.publisher.addTransceiver(kind, { direction: 'sendonly', sendEncodings }).sender;
  }

  private createPeerConnection(iceConfiguration: IceConfiguration): RTCPeerConnection {
    const connection = new RTCPeerConnection({ ...iceConfiguration, bundlePolicy: 'max-bundle' });
    connection.onconnectionstatechange = () => {
      const state = connection.connectionState;
      if (state === 'connecting') this.setFailureTimer(connection, CONNECT_TIMEOUT_MS);
      if (state === 'disconnected') this.setFailureTimer(connection, DISCONNECT_TIMEOUT_MS);
      if (state === 'failed') this.listener.onFailure();
      if (state !== 'connected') return;
      clearTimeout(this.failureTimers.get(connection));
      if (connection === this.publisher) this.listener.onConnected();
    };
    return connection;
  }

  private setFailureTimer(connection: RTCPeerConnection, timeoutMs: number): void {
    clearTimeout(this.failureTimers.get(connection));
    this.failureTimers.set(connection, window.setTimeout(this.listener.onFailure, timeoutMs));
  }
}
