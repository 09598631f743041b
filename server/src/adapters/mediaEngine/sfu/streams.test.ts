import fc from 'fast-check';
import { expect, test } from 'vitest';
import { InboundStream } from './inboundStream';
import { OutboundStream } from './outboundStream';
import { buildSenderReport, isRtcp, parseRtcp } from './rtcp';

const SOURCE_SSRC = 7;
const FORWARDED_SSRC = 9;

function createVideoPath() {
  const feedback = [];
  const forwarded: Buffer[] = [];
  const inbound = new InboundStream('video', SOURCE_SSRC, packet =>
    feedback.push(...parseRtcp(packet)),
  );
  const outbound = new OutboundStream(inbound, FORWARDED_SSRC, packet =>
    forwarded.push(Buffer.from(packet)),
  );
  outbound.setEnabled(true);
  function publishFrame(sequenceNumber: number, isKeyFrame = false) {
    const packet = Buffer.from([
      0x80,
      120,
      0,
      0,
      0,
      0,
      0,
      0,
      0,
      0,
      0,
      SOURCE_SSRC,
      0x10,
      isKeyFrame ? 0 : 1,
    ]);
    packet.writeUInt16BE(sequenceNumber, 2);
    inbound.receivePacket(packet);
  }
  const getSequenceNumbers = () => forwarded.map(packet => packet.readUInt16BE(2));
  return { inbound, outbound, feedback, forwarded, publishFrame, getSequenceNumbers };
}

test('resumes at a key frame, with contiguous sequence numbers', () => {
  const { outbound, feedback, publishFrame, getSequenceNumbers } = createVideoPath();
  publishFrame(100, true);
  outbound.setEnabled(false);
  publishFrame(101);
  outbound.setEnabled(true);
  publishFrame(102);
  expect(feedback).toEqual([{ type: 'pictureLoss', ssrc: SOURCE_SSRC }]);
  publishFrame(103, true);
  // A NACK must not fetch a packet from the pause.
  outbound.receiveFeedback({ type: 'nack', ssrc: FORWARDED_SSRC, sequenceNumbers: [0, 1] });
  expect(getSequenceNumbers()).toEqual([1, 2]);
});

test('repairs loss on both legs across a sequence number wrap, and drops duplicates', () => {
  const { outbound, feedback, publishFrame, getSequenceNumbers } = createVideoPath();
  publishFrame(65534, true);
  publishFrame(1);
  expect(feedback).toEqual([{ type: 'nack', ssrc: SOURCE_SSRC, sequenceNumbers: [65535, 0] }]);
  for (const sequenceNumber of [65535, 0, 0]) publishFrame(sequenceNumber);
  outbound.receiveFeedback({ type: 'nack', ssrc: FORWARDED_SSRC, sequenceNumbers: [2] });
  expect(getSequenceNumbers()).toEqual([1, 4, 2, 3, 2]);
});

test('forwards a sender report’s clocks unchanged', () => {
  const { inbound, forwarded } = createVideoPath();
  const senderInfo = Buffer.from('0123456789abcdefghij');
  inbound.receivePacket(buildSenderReport(SOURCE_SSRC, senderInfo));
  expect(forwarded.flatMap(parseRtcp)).toEqual([
    { type: 'senderReport', ssrc: FORWARDED_SSRC, senderInfo },
  ]);
});

test('forwards malformed packets under its own SSRC or not at all', () => {
  const packetArbitrary = fc
    .tuple(fc.uint8Array({ maxLength: 60, size: 'max' }), fc.constantFrom(96, 200, 205, 206))
    .map(([bytes, type]) => {
      const packet = Buffer.from(bytes);
      packet[1] = type;
      if (packet.length >= 12) packet.writeUInt32BE(SOURCE_SSRC, type === 200 ? 4 : 8);
      return packet;
    });
  fc.assert(
    fc.property(fc.array(packetArbitrary), packets => {
      const { inbound, forwarded, publishFrame } = createVideoPath();
      publishFrame(0, true);
      for (const packet of packets) inbound.receivePacket(packet);
      inbound.sendReport();
      for (const packet of forwarded)
        expect(packet.readUInt32BE(isRtcp(packet) ? 4 : 8)).toBe(FORWARDED_SSRC);
    }),
    { seed: 1, numRuns: 300 },
  );
});
