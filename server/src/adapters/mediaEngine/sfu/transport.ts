import { lookup } from 'node:dns/promises';
import { PeerConnection, type Audio, type Track, type Video } from 'node-datachannel';
import { parse, type SessionDescription } from 'sdp-transform';
import type { SendPacket } from './inboundStream';
import type { NetworkSettings } from './messages';

const HOST_CANDIDATE_PRIORITY = 2130706431;

export interface Network extends NetworkSettings {
  publicAddresses: string[];
}

export async function resolveNetwork(settings: NetworkSettings): Promise<Network> {
  const records = await lookup(settings.publicHost, { all: true });
  return { ...settings, publicAddresses: records.map(record => record.address) };
}

/** A failure whose message holds nothing from a client, and so can be logged. */
export class TransportError extends Error {}

/** One ICE, DTLS and SRTP connection on the process's UDP port. */
export class Transport {
  private readonly connection: PeerConnection;
  private readonly tracks = new Set<Track>();
  private isClosed = false;

  constructor(
    private readonly network: Network,
    onDisconnect: () => void,
  ) {
    this.connection = new PeerConnection('', {
      iceServers: [],
      ...(network.bindAddress && { bindAddress: network.bindAddress }),
      ...(network.port && { portRangeBegin: network.port, portRangeEnd: network.port }),
      enableIceUdpMux: true,
      disableAutoNegotiation: true,
      forceMediaTransport: true,
      mtu: 1500,
    });
    this.connection.onStateChange(state => {
      if (!this.isClosed && (state === 'failed' || state === 'closed')) onDisconnect();
    });
  }

  addTrack(media: Audio | Video, onPacket: SendPacket, onOpen?: () => void): SendPacket {
    const track = this.connection.addTrack(media);
    this.tracks.add(track);
    // The binding frees a track only after this callback, and the track must be reachable until then.
    track.onClosed(() => this.tracks.delete(track));
    track.onMessage(onPacket);
    if (onOpen) track.onOpen(onOpen);
    return packet => {
      try {
        track.sendMessageBinary(packet);
      } catch {
        // Another thread closed the connection. Its state change follows.
      }
    };
  }

  setRemoteDescription(type: 'offer' | 'answer', sdp: string): void {
    this.connection.setRemoteDescription(sdp, type);
  }

  /** Returns the local description, with a candidate for each public address and no other. */
  createDescription(type: 'offer' | 'answer'): SessionDescription {
    try {
      this.connection.setLocalDescription(type);
    } catch {
      throw new TransportError(`UDP port ${this.network.port} (MEETING_UDP_PORT) cannot be opened`);
    }
    const description = parse(this.connection.localDescription()?.sdp ?? '');
    const port = this.network.port || Number(description.media[0]?.candidates?.[0]?.port);
    for (const section of description.media) {
      section.port = 9;
      section.connection = { version: 4, ip: '0.0.0.0' };
      section.candidates = this.network.publicAddresses.map((ip, index) => ({
        foundation: String(index + 1),
        component: 1,
        transport: 'udp',
        priority: HOST_CANDIDATE_PRIORITY - 256 * index,
        ip,
        port,
        type: 'host',
      }));
    }
    return description;
  }

  close(): void {
    this.isClosed = true;
    for (const track of this.tracks) track.close();
    this.connection.close();
  }
}
