import { Audio, Video } from 'node-datachannel';
import { parse, write, type MediaDescription } from 'sdp-transform';
import { AUDIO_LEVEL_URI } from '../clientDescription';
import { InboundStream } from './inboundStream';
import type { LoadShedder } from './loadShedder';
import type { MediaKind } from './rtp';
import { TransportError, type Transport } from './transport';

const CODEC_NAMES = { audio: 'opus', video: 'vp8' };

export type PublishedStreams = Record<MediaKind, InboundStream>;

function createAudioSection(offered: MediaDescription, payloadType: number): Audio {
  const media = new Audio(String(offered.mid), 'RecvOnly');
  // With DTX a silent microphone sends a few packets a second instead of 50.
  media.addOpusCodec(payloadType, 'minptime=10;useinbandfec=1;usedtx=1');
  const audioLevel = offered.ext?.find(extension => extension.uri === AUDIO_LEVEL_URI);
  if (audioLevel) media.parseSdpLine(`a=extmap:${audioLevel.value} ${AUDIO_LEVEL_URI}`);
  return media;
}

function createVideoSection(offered: MediaDescription, payloadType: number): Video {
  const media = new Video(String(offered.mid), 'RecvOnly');
  media.addVP8Codec(payloadType);
  return media;
}

function acceptStream(
  transport: Transport,
  kind: MediaKind,
  offered: MediaDescription | undefined,
  loadShedder: LoadShedder,
): InboundStream {
  const codec = offered?.rtp.find(rtp => String(rtp.codec).toLowerCase() === CODEC_NAMES[kind]);
  const ssrc = offered?.ssrcs?.[0]?.id;
  if (!offered || !codec || ssrc === undefined)
    throw new TransportError(`The offer's ${kind} section lacks ${CODEC_NAMES[kind]} or an SSRC`);
  const createSection = kind === 'audio' ? createAudioSection : createVideoSection;
  const sendFeedback = transport.addTrack(createSection(offered, codec.payload), packet => {
    if (!loadShedder.shouldDropPacket(kind)) stream.receivePacket(packet);
  });
  const stream: InboundStream = new InboundStream(kind, Number(ssrc), sendFeedback);
  return stream;
}

/** Accepts a client's Opus and VP8 tracks on `transport`. */
export function acceptPublishOffer(
  transport: Transport,
  offer: string,
  loadShedder: LoadShedder,
): { streams: PublishedStreams; answer: string } {
  const [audio, video] = parse(offer).media;
  const streams = {
    audio: acceptStream(transport, 'audio', audio, loadShedder),
    video: acceptStream(transport, 'video', video, loadShedder),
  };
  transport.setRemoteDescription('offer', offer);
  return { streams, answer: write(transport.createDescription('answer')) };
}
