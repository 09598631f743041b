import { Audio } from 'node-datachannel';
import type { SessionDescription } from 'sdp-transform';
import type { SubscribedTrack } from '../mediaEngine';
import type { SendPacket } from './inboundStream';
import { OutboundStream } from './outboundStream';
import type { PublishedStreams } from './publisher';
import { isRtcp, parseRtcp } from './rtcp';
import { MEDIA_KINDS, PAYLOAD_TYPES, type MediaKind } from './rtp';
import { buildSubscribeOffer, extractTransportSection, FIRST_MID } from './subscribeDescription';
import type { Transport } from './transport';

export interface Source extends Record<MediaKind, boolean> {
  streams: PublishedStreams;
}

/** An audio section and a video section of the offer. */
interface Slot extends Record<MediaKind, OutboundStream> {
  sourceId: string;
  /** The first version of the offer that holds this source. */
  version: number;
}

/**
 * The connection on which a peer receives. One native track carries every stream, and the offers
 * are written here: libdatachannel cannot reuse a section, and gives a sole track all packets.
 */
export class Subscriber {
  private readonly slots: (Slot | undefined)[] = [];
  private readonly sendPacket: SendPacket;
  private sources = new Map<string, Source>();
  private baseOffer: SessionDescription | undefined;
  private versions = { current: 0, offered: 0, answered: 0 };
  // An SSRC is never reused, because SRTP would refuse its restarted sequence numbers.
  private lastSsrc = 1000;
  private isOpen = false;

  constructor(
    private readonly transport: Transport,
    private readonly onOffer: (sdp: string, tracks: SubscribedTrack[]) => void,
  ) {
    const media = new Audio(FIRST_MID, 'SendOnly');
    media.addOpusCodec(PAYLOAD_TYPES.audio);
    this.sendPacket = transport.addTrack(
      media,
      packet => this.receiveFeedback(packet),
      () => {
        this.isOpen = true;
        this.updateForwarding();
      },
    );
  }

  /** Forwarding from a source that is absent stops at once, without waiting for an answer. */
  setSources(sources: Map<string, Source>): void {
    this.sources = sources;
    this.updateForwarding();
    this.slots.forEach((slot, index) => {
      if (!slot || sources.has(slot.sourceId)) return;
      this.slots[index] = undefined;
      this.versions.current += 1;
    });
    const assignedIds = new Set(this.slots.map(slot => slot?.sourceId));
    for (const [sourceId, { streams }] of sources)
      if (!assignedIds.has(sourceId)) this.assignSlot(sourceId, streams);
    this.sendPendingOffer();
  }

  acceptAnswer(sdp: string): void {
    const { offered, answered } = this.versions;
    if (offered === answered) return;
    if (answered === 0) this.transport.setRemoteDescription('answer', extractTransportSection(sdp));
    this.versions.answered = offered;
    this.updateForwarding();
    this.sendPendingOffer();
  }

  stopForwarding(): void {
    this.sources = new Map();
    this.updateForwarding();
  }

  private assignSlot(sourceId: string, streams: PublishedStreams): void {
    const freeIndex = this.slots.indexOf(undefined);
    this.slots[freeIndex === -1 ? this.slots.length : freeIndex] = {
      sourceId,
      version: (this.versions.current += 1),
      audio: new OutboundStream(streams.audio, (this.lastSsrc += 1), this.sendPacket),
      video: new OutboundStream(streams.video, (this.lastSsrc += 1), this.sendPacket),
    };
  }

  private updateForwarding(): void {
    for (const slot of this.slots) {
      if (!slot) continue;
      const isReady = this.isOpen && slot.version <= this.versions.answered;
      const source = this.sources.get(slot.sourceId);
      for (const kind of MEDIA_KINDS) slot[kind].setEnabled(isReady && source?.[kind] === true);
    }
  }

  private sendPendingOffer(): void {
    const { current, offered, answered } = this.versions;
    if (current === offered || offered !== answered) return;
    this.versions.offered = current;
    this.baseOffer ??= this.transport.createDescription('offer');
    const tracks = this.slots.flatMap(slot =>
      MEDIA_KINDS.map(kind => ({
        kind,
        stream: slot && { sourceId: slot.sourceId, ssrc: slot[kind].ssrc },
      })),
    );
    this.onOffer(
      buildSubscribeOffer(this.baseOffer, current, tracks),
      tracks.flatMap(({ stream }, index) =>
        stream ? { mid: String(index), sourceId: stream.sourceId } : [],
      ),
    );
  }

  private receiveFeedback(packet: Buffer): void {
    if (!isRtcp(packet)) return;
    for (const message of parseRtcp(packet))
      this.slots.find(slot => slot?.video.ssrc === message.ssrc)?.video.receiveFeedback(message);
  }
}
