import type { InboundStream, SendPacket, StreamSink } from './inboundStream';
import { buildSenderReport, type RtcpMessage } from './rtcp';
import {
  isKeyFrameStart,
  SEQUENCE_NUMBER_OFFSET,
  SSRC_OFFSET,
  subtractSequenceNumbers,
} from './rtp';

const MAX_RETRANSMISSION_BUDGET = 256;

/**
 * One published track as one subscriber receives it. Sequence numbers stay contiguous across
 * pauses. Timestamps are unchanged, so the publisher's sender reports stay valid.
 */
export class OutboundStream implements StreamSink {
  /** The source's index at which forwarding last resumed. Undefined until it does. */
  private startIndex: number | undefined;
  /** The source's index minus this stream's. */
  private indexOffset = 0;
  private highestSentIndex = 0;
  /** Each forwarded packet allows one retransmission, which bounds the cost of a client's NACKs. */
  private retransmissionBudget = 0;

  constructor(
    private readonly source: InboundStream,
    readonly ssrc: number,
    private readonly sendPacket: SendPacket,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      this.source.sinks.add(this);
    } else {
      this.source.sinks.delete(this);
      this.startIndex = undefined;
    }
  }

  forwardPacket(packet: Buffer, index: number): void {
    if (this.startIndex === undefined) {
      if (this.source.kind === 'video' && !isKeyFrameStart(packet))
        return this.source.requestKeyFrame();
      this.startIndex = index;
      this.indexOffset = index - (this.highestSentIndex + 1);
    }
    if (index < this.startIndex) return;
    this.highestSentIndex = Math.max(this.highestSentIndex, index - this.indexOffset);
    this.retransmissionBudget = Math.min(this.retransmissionBudget + 1, MAX_RETRANSMISSION_BUDGET);
    this.writePacket(packet, index);
  }

  forwardSenderReport(senderInfo: Buffer): void {
    this.sendPacket(buildSenderReport(this.ssrc, senderInfo));
  }

  receiveFeedback(message: RtcpMessage): void {
    if (this.startIndex === undefined) return;
    if (message.type === 'pictureLoss') this.source.requestKeyFrame();
    if (message.type !== 'nack') return;
    for (const sequenceNumber of message.sequenceNumbers) {
      if (this.retransmissionBudget === 0) return;
      const distance = subtractSequenceNumbers(sequenceNumber, this.highestSentIndex);
      const index = this.highestSentIndex + distance + this.indexOffset;
      const packet = index >= this.startIndex && this.source.recoverPacket(index);
      if (!packet) continue;
      this.retransmissionBudget -= 1;
      this.writePacket(packet, index);
    }
  }

  // Sending copies the bytes, so all subscribers can rewrite one buffer in turn.
  private writePacket(packet: Buffer, index: number): void {
    packet.writeUInt16BE((index - this.indexOffset) & 0xffff, SEQUENCE_NUMBER_OFFSET);
    packet.writeUInt32BE(this.ssrc, SSRC_OFFSET);
    this.sendPacket(packet);
  }
}
