import { parse, write, type SessionDescription } from 'sdp-transform';
import { AUDIO_LEVEL_URI } from '../clientDescription';
import { AUDIO_LEVEL_EXTENSION_ID, PAYLOAD_TYPES, type MediaKind } from './rtp';

type Section = SessionDescription['media'][number];

export const FIRST_MID = '0';

const CODEC_ATTRIBUTES = {
  audio: {
    rtp: [{ payload: PAYLOAD_TYPES.audio, codec: 'opus', rate: 48000, encoding: 2 }],
    fmtp: [{ payload: PAYLOAD_TYPES.audio, config: 'minptime=10;useinbandfec=1' }],
    ext: [{ value: AUDIO_LEVEL_EXTENSION_ID, uri: AUDIO_LEVEL_URI }],
  },
  video: {
    rtp: [{ payload: PAYLOAD_TYPES.video, codec: 'VP8', rate: 90000 }],
    fmtp: [],
    rtcpFb: [
      { payload: PAYLOAD_TYPES.video, type: 'nack' },
      { payload: PAYLOAD_TYPES.video, type: 'nack', subtype: 'pli' },
    ],
  },
} satisfies Record<MediaKind, Partial<Section>>;

export interface OfferedTrack {
  kind: MediaKind;
  /** Undefined for a section that is free. */
  stream?: { sourceId: string; ssrc: number };
}

/** A receiver synchronizes the tracks that share a stream id and a CNAME. */
function describeStream({ kind, stream }: OfferedTrack): Partial<Section> {
  if (!stream) return { direction: 'inactive' };
  const streamId = `peer-${stream.sourceId}`;
  return {
    direction: 'sendonly',
    msid: [{ id: streamId, appdata: `${kind}-${stream.ssrc}` }],
    ssrcs: [{ id: stream.ssrc, attribute: 'cname', value: streamId }],
  };
}

/** Offers `tracks` on the transport of `base`. A track's mid is its index. */
export function buildSubscribeOffer(
  base: SessionDescription,
  sessionVersion: number,
  tracks: OfferedTrack[],
): string {
  const [{ candidates, ...transport }] = base.media as [Section];
  const media = tracks.map((track, index) => ({
    ...transport,
    ...(index === 0 && { candidates }),
    type: track.kind,
    mid: String(index),
    payloads: String(PAYLOAD_TYPES[track.kind]),
    ...CODEC_ATTRIBUTES[track.kind],
    ...describeStream(track),
  }));
  return write({
    ...base,
    origin: { ...base.origin, sessionVersion },
    groups: [{ type: 'BUNDLE', mids: media.map(section => section.mid).join(' ') }],
    media,
  });
}

/** Reduces a description to its first section, which describes the bundle's transport. */
export function extractTransportSection(sdp: string): string {
  const description = parse(sdp);
  return write({
    ...description,
    groups: [{ type: 'BUNDLE', mids: FIRST_MID }],
    media: description.media.slice(0, 1),
  });
}
