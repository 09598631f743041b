import type { MediaRoom, PeerEvent, PeerRoute } from '../mediaEngine';
import { selectSources } from '../selectSources';
import { REPORT_INTERVAL_MS } from './inboundStream';
import { LoadShedder } from './loadShedder';
import { acceptPublishOffer, type PublishedStreams } from './publisher';
import { MEDIA_KINDS } from './rtp';
import { Subscriber, type Source } from './subscriber';
import { Transport, TransportError, type Network } from './transport';

interface Peer {
  transports: Transport[];
  streams?: PublishedStreams;
  subscriber?: Subscriber;
}

/** A room of the default engine, inside the media process. */
export class SfuRoom implements MediaRoom {
  private readonly peers = new Map<string, Peer>();
  private readonly loadShedder = new LoadShedder();
  private routes: PeerRoute[] = [];
  private readonly reportTimer = setInterval(() => {
    for (const { streams } of this.peers.values())
      for (const kind of MEDIA_KINDS) streams?.[kind].sendReport();
  }, REPORT_INTERVAL_MS);

  constructor(
    private readonly network: Network,
    private readonly emitEvent: (event: PeerEvent) => void,
  ) {}

  addPeer(peerId: string, publishOffer: string): void {
    const peer: Peer = { transports: [] };
    this.peers.set(peerId, peer);
    const createTransport = (): Transport => {
      const transport = new Transport(this.network, () => this.failPeer(peerId));
      peer.transports.push(transport);
      return transport;
    };
    this.runForPeer(peerId, () => {
      const { streams, answer } = acceptPublishOffer(
        createTransport(),
        publishOffer,
        this.loadShedder,
      );
      peer.streams = streams;
      this.emitEvent({ type: 'publishAnswer', peerId, sdp: answer });
      peer.subscriber = new Subscriber(createTransport(), (sdp, tracks) =>
        this.emitEvent({ type: 'subscribeOffer', peerId, sdp, tracks }),
      );
    });
    this.applyRoutes();
  }

  acceptAnswer(peerId: string, subscribeAnswer: string): void {
    this.runForPeer(peerId, () =>
      this.peers.get(peerId)?.subscriber?.acceptAnswer(subscribeAnswer),
    );
  }

  removePeer(peerId: string): void {
    this.closePeer(peerId);
    this.applyRoutes();
  }

  setRoutes(routes: PeerRoute[]): void {
    this.routes = routes;
    this.applyRoutes();
  }

  close(): void {
    clearInterval(this.reportTimer);
    this.loadShedder.close();
    for (const peerId of this.peers.keys()) this.closePeer(peerId);
  }

  private applyRoutes(): void {
    for (const [peerId, { subscriber }] of this.peers) {
      const sources = new Map<string, Source>();
      for (const { sourceId, audio, video } of selectSources(this.routes, peerId)) {
        const streams = this.peers.get(sourceId)?.streams;
        if (streams) sources.set(sourceId, { streams, audio, video });
      }
      this.runForPeer(peerId, () => subscriber?.setSources(sources));
    }
  }

  /** An error, such as a malformed description, ends this peer alone. */
  private runForPeer(peerId: string, action: () => void): void {
    try {
      action();
    } catch (error) {
      this.failPeer(peerId, error instanceof TransportError ? error.message : 'negotiation failed');
    }
  }

  private failPeer(peerId: string, reason?: string): void {
    this.closePeer(peerId);
    this.emitEvent({ type: 'failure', peerId, reason });
  }

  private closePeer(peerId: string): void {
    const peer = this.peers.get(peerId);
    this.peers.delete(peerId);
    peer?.subscriber?.stopForwarding();
    for (const transport of peer?.transports ?? []) transport.close();
  }
}
