// RTP (RFC 3550) and the VP8 payload descriptor (RFC 7741).

export type MediaKind = 'audio' | 'video';
export const MEDIA_KINDS = ['audio', 'video'] as const;

/** The payload types and the header extension id of every forwarded packet. */
export const PAYLOAD_TYPES = { audio: 111, video: 96 };
export const AUDIO_LEVEL_EXTENSION_ID = 1;

export const RTP_HEADER_BYTES = 12;
export const SEQUENCE_NUMBER_OFFSET = 2;
export const SSRC_OFFSET = 8;
const ONE_BYTE_EXTENSION_PROFILE = 0xbede;

/** Returns `left - right` for 16-bit sequence numbers, from -32768 to 32767. */
export function subtractSequenceNumbers(left: number, right: number): number {
  return ((left - right) << 16) >> 16;
}

function readByte(packet: Buffer, offset: number): number {
  return packet[offset] ?? 0;
}

function hasExtension(packet: Buffer): boolean {
  return (readByte(packet, 0) & 0x10) !== 0;
}

function getExtensionOffset(packet: Buffer): number {
  return RTP_HEADER_BYTES + 4 * (readByte(packet, 0) & 0x0f);
}

function getPayloadOffset(packet: Buffer): number {
  const offset = getExtensionOffset(packet);
  if (!hasExtension(packet)) return offset;
  return offset + 4 + 4 * ((readByte(packet, offset + 2) << 8) | readByte(packet, offset + 3));
}

/** Replaces the publisher's payload type, and the id of its only extension, the audio level. */
export function normalizeHeader(packet: Buffer, kind: MediaKind): void {
  packet[1] = (readByte(packet, 1) & 0x80) | PAYLOAD_TYPES[kind];
  const offset = getExtensionOffset(packet);
  if (kind === 'video' || !hasExtension(packet) || packet.length < offset + 8) return;
  if (packet.readUInt16BE(offset) === ONE_BYTE_EXTENSION_PROFILE)
    packet[offset + 4] = AUDIO_LEVEL_EXTENSION_ID << 4;
}

/** True for the first packet of a VP8 key frame. */
export function isKeyFrameStart(packet: Buffer): boolean {
  let offset = getPayloadOffset(packet);
  const descriptor = readByte(packet, offset++);
  // S is set and the partition index is 0.
  if ((descriptor & 0x17) !== 0x10) return false;
  if (descriptor & 0x80) {
    const flags = readByte(packet, offset++);
    if (flags & 0x80) offset += readByte(packet, offset) & 0x80 ? 2 : 1;
    if (flags & 0x40) offset += 1;
    if (flags & 0x30) offset += 1;
  }
  return offset < packet.length && (readByte(packet, offset) & 1) === 0;
}
