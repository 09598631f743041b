import { MAX_VIDEO_BITS_PER_SECOND } from '../mediaEngine';
import {
  buildBitrateLimit,
  buildNack,
  buildPictureLoss,
  buildReceiverReport,
  isRtcp,
  parseRtcp,
} from './rtcp';
import {
  normalizeHeader,
  RTP_HEADER_BYTES,
  SEQUENCE_NUMBER_OFFSET,
  SSRC_OFFSET,
  subtractSequenceNumbers,
  type MediaKind,
} from './rtp';

export const REPORT_INTERVAL_MS = 1000;
const CACHED_PACKET_COUNT = 256;
const KEY_FRAME_REQUEST_INTERVAL_MS = 300;
const NACK_INTERVAL_MS = 30;
/** Several times what a page sends in a report interval. The excess is not forwarded. */
const MAX_BYTES_PER_INTERVAL = { audio: 40_000, video: 500_000 };
/** Counted for each packet, so that the limit also bounds the number of small packets. */
const PACKET_OVERHEAD_BYTES = 100;

export type SendPacket = (packet: Buffer) => void;

export interface StreamSink {
  /** `index` is the sequence number, extended past 16 bits. */
  forwardPacket(packet: Buffer, index: number): void;
  forwardSenderReport(senderInfo: Buffer): void;
}

interface CacheEntry {
  index: number;
  /** Undefined while the packet is lost. */
  packet?: Buffer;
  requestedAtMs: number;
}

/** One published track: it repairs and reports loss, and passes packets to its sinks. */
export class InboundStream {
  readonly sinks = new Set<StreamSink>();
  private readonly cache: CacheEntry[] = [];
  private highestIndex: number | undefined;
  private totalLostCount = 0;
  private interval = { expectedCount: 0, lostCount: 0, byteCount: 0 };
  private senderReport = { time: 0, receivedAtMs: 0 };
  private keyFrameRequestedAtMs = -Infinity;

  constructor(
    readonly kind: MediaKind,
    private readonly ssrc: number,
    private readonly sendFeedback: SendPacket,
  ) {}

  receivePacket(packet: Buffer): void {
    this.interval.byteCount += packet.length + PACKET_OVERHEAD_BYTES;
    if (this.interval.byteCount > MAX_BYTES_PER_INTERVAL[this.kind]) return;
    if (isRtcp(packet)) return this.receiveRtcp(packet);
    if (packet.length < RTP_HEADER_BYTES || packet.readUInt32BE(SSRC_OFFSET) !== this.ssrc) return;

    const index = this.recordSequenceNumber(packet.readUInt16BE(SEQUENCE_NUMBER_OFFSET));
    if (index === undefined) return;
    normalizeHeader(packet, this.kind);
    this.cache[index % CACHED_PACKET_COUNT] = { index, packet, requestedAtMs: 0 };
    for (const sink of this.sinks) sink.forwardPacket(packet, index);
  }

  /** Returns a cached packet. For one that was lost before it arrived, asks the publisher again. */
  recoverPacket(index: number): Buffer | undefined {
    const entry = this.findEntry(index);
    if (entry && !entry.packet && performance.now() - entry.requestedAtMs >= NACK_INTERVAL_MS)
      this.requestPackets([index]);
    return entry?.packet;
  }

  requestKeyFrame(): void {
    if (performance.now() - this.keyFrameRequestedAtMs < KEY_FRAME_REQUEST_INTERVAL_MS) return;
    this.keyFrameRequestedAtMs = performance.now();
    this.sendFeedback(buildPictureLoss(this.ssrc));
  }

  /** Reports the loss before repair, from which the publisher sets its video bitrate. */
  sendReport(): void {
    const { expectedCount, lostCount } = this.interval;
    this.interval = { expectedCount: 0, lostCount: 0, byteCount: 0 };
    if (this.highestIndex === undefined || expectedCount === 0) return;
    this.totalLostCount += lostCount;
    const report = buildReceiverReport(this.ssrc, {
      lossFraction: lostCount / expectedCount,
      totalLostCount: this.totalLostCount,
      highestIndex: this.highestIndex,
      senderReportTime: this.senderReport.time,
      senderReportAgeMs: performance.now() - this.senderReport.receivedAtMs,
    });
    this.sendFeedback(
      this.kind === 'audio'
        ? report
        : Buffer.concat([report, buildBitrateLimit(this.ssrc, MAX_VIDEO_BITS_PER_SECOND)]),
    );
  }

  private findEntry(index: number): CacheEntry | undefined {
    const entry = this.cache[index % CACHED_PACKET_COUNT];
    return entry?.index === index ? entry : undefined;
  }

  /** Returns the packet's index, or undefined for a duplicate or one older than the cache. */
  private recordSequenceNumber(sequenceNumber: number): number | undefined {
    const previousIndex = this.highestIndex ?? sequenceNumber - 1;
    const distance = subtractSequenceNumbers(sequenceNumber, previousIndex);
    const index = previousIndex + distance;
    if (distance <= 0) {
      const isStale = index < 0 || distance <= -CACHED_PACKET_COUNT;
      return isStale || this.findEntry(index)?.packet ? undefined : index;
    }
    this.highestIndex = index;
    const lostCount = distance - 1;
    this.interval.expectedCount += distance;
    this.interval.lostCount += lostCount;
    if (this.kind === 'audio' || lostCount === 0) return index;
    if (lostCount >= CACHED_PACKET_COUNT) this.requestKeyFrame();
    else
      this.requestPackets(Array.from({ length: lostCount }, (_, gap) => previousIndex + 1 + gap));
    return index;
  }

  private requestPackets(indexes: number[]): void {
    const requestedAtMs = performance.now();
    for (const index of indexes) this.cache[index % CACHED_PACKET_COUNT] = { index, requestedAtMs };
    this.sendFeedback(buildNack(this.ssrc, indexes));
  }

  private receiveRtcp(packet: Buffer): void {
    for (const message of parseRtcp(packet)) {
      if (message.type !== 'senderReport' || message.ssrc !== this.ssrc) continue;
      const { senderInfo } = message;
      this.senderReport = { time: senderInfo.readUInt32BE(2), receivedAtMs: performance.now() };
      for (const sink of this.sinks) sink.forwardSenderReport(senderInfo);
      return;
    }
  }
}
