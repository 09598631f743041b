// The RTCP packets (RFC 3550, RFC 4585, REMB) that the forwarding unit reads and writes.

const SENDER_REPORT = 200;
const RECEIVER_REPORT = 201;
const TRANSPORT_FEEDBACK = 205;
const PAYLOAD_FEEDBACK = 206;
const NACK_FORMAT = 1;
const PICTURE_LOSS_FORMAT = 1;
const APPLICATION_FORMAT = 15;
const SENDER_REPORT_BYTES = 28;
const FEEDBACK_HEADER_BYTES = 12;
const LOCAL_SSRC = 1;

export type RtcpMessage = { ssrc: number } & (
  | { type: 'senderReport'; senderInfo: Buffer }
  | { type: 'nack'; sequenceNumbers: number[] }
  | { type: 'pictureLoss' }
);

export function isRtcp(packet: Buffer): boolean {
  const type = packet[1] ?? 0;
  return type >= 192 && type <= 223;
}

function readNackedSequenceNumbers(packet: Buffer): number[] {
  const sequenceNumbers: number[] = [];
  for (let offset = FEEDBACK_HEADER_BYTES; offset + 4 <= packet.length; offset += 4) {
    const first = packet.readUInt16BE(offset);
    const mask = (packet.readUInt16BE(offset + 2) << 1) | 1;
    for (let bit = 0; bit <= 16; bit += 1)
      if (mask & (1 << bit)) sequenceNumbers.push((first + bit) & 0xffff);
  }
  return sequenceNumbers;
}

/** Returns the known messages of a compound packet, and skips the rest. */
export function parseRtcp(compound: Buffer): RtcpMessage[] {
  const messages: RtcpMessage[] = [];
  for (let offset = 0; offset + FEEDBACK_HEADER_BYTES <= compound.length;) {
    const packet = compound.subarray(offset, offset + 4 + 4 * compound.readUInt16BE(offset + 2));
    offset += packet.length;
    if (packet.length < FEEDBACK_HEADER_BYTES) continue;
    const format = packet.readUInt8(0) & 0x1f;
    const type = packet[1];
    const ssrc = packet.readUInt32BE(type === SENDER_REPORT ? 4 : 8);
    if (type === SENDER_REPORT && packet.length >= SENDER_REPORT_BYTES) {
      const senderInfo = packet.subarray(8, SENDER_REPORT_BYTES);
      messages.push({ type: 'senderReport', ssrc, senderInfo });
    } else if (type === TRANSPORT_FEEDBACK && format === NACK_FORMAT) {
      messages.push({ type: 'nack', ssrc, sequenceNumbers: readNackedSequenceNumbers(packet) });
    } else if (type === PAYLOAD_FEEDBACK && format === PICTURE_LOSS_FORMAT) {
      messages.push({ type: 'pictureLoss', ssrc });
    }
  }
  return messages;
}

function buildPacket(type: number, format: number, words: number[]): Buffer {
  const packet = Buffer.allocUnsafe(4 + 4 * words.length);
  packet[0] = 0x80 | format;
  packet[1] = type;
  packet.writeUInt16BE(words.length, 2);
  words.forEach((word, index) => packet.writeUInt32BE(word >>> 0, 4 + 4 * index));
  return packet;
}

/** `senderInfo` pairs the publisher's NTP time with its RTP time, which lip sync depends on. */
export function buildSenderReport(ssrc: number, senderInfo: Buffer): Buffer {
  const packet = buildPacket(SENDER_REPORT, 0, [ssrc, 0, 0, 0, 0, 0]);
  senderInfo.copy(packet, 8);
  return packet;
}

interface ReceptionReport {
  /** From 0 to 1, since the previous report. */
  lossFraction: number;
  totalLostCount: number;
  highestIndex: number;
  /** The middle 32 bits of the last sender report's NTP time, or 0. */
  senderReportTime: number;
  senderReportAgeMs: number;
}

export function buildReceiverReport(ssrc: number, report: ReceptionReport): Buffer {
  return buildPacket(RECEIVER_REPORT, 1, [
    LOCAL_SSRC,
    ssrc,
    (Math.floor(report.lossFraction * 255) << 24) | Math.min(report.totalLostCount, 0x7fffff),
    report.highestIndex,
    0,
    report.senderReportTime,
    report.senderReportTime && (report.senderReportAgeMs / 1000) * 65536,
  ]);
}

export function buildNack(ssrc: number, sequenceNumbers: number[]): Buffer {
  const entries = sequenceNumbers.map(sequenceNumber => sequenceNumber << 16);
  return buildPacket(TRANSPORT_FEEDBACK, NACK_FORMAT, [LOCAL_SSRC, ssrc, ...entries]);
}

export function buildPictureLoss(ssrc: number): Buffer {
  return buildPacket(PAYLOAD_FEEDBACK, PICTURE_LOSS_FORMAT, [LOCAL_SSRC, ssrc]);
}

export function buildBitrateLimit(ssrc: number, bitsPerSecond: number): Buffer {
  const exponent = Math.max(0, 32 - Math.clz32(bitsPerSecond) - 18);
  return buildPacket(PAYLOAD_FEEDBACK, APPLICATION_FORMAT, [
    LOCAL_SSRC,
    0,
    Buffer.from('REMB').readUInt32BE(),
    (1 << 24) | (exponent << 18) | (bitsPerSecond >> exponent),
    ssrc,
  ]);
}
