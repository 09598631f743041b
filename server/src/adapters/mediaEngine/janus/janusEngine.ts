import { randomInt } from 'node:crypto';
import pLimit from 'p-limit';
import { createToken } from '../../../core/secrets';
import {
  MAX_VIDEO_BITS_PER_SECOND,
  type MediaEngine,
  type MediaRoom,
  type PeerRoute,
  type RoomListener,
} from '../mediaEngine';
import { selectSources } from '../selectSources';
import { JanusPeer } from './janusPeer';
import { JanusError, JanusSession, type JanusMessage } from './janusSession';

/** A private VideoRoom. Clients never reach Janus's API, so they cannot undo a route. */
class JanusRoom implements MediaRoom {
  private readonly session: JanusSession;
  private readonly credentials = { room: randomInt(1, 2 ** 47), pin: createToken() };
  private readonly secret = createToken();
  private readonly runExclusively = pLimit(1);
  private readonly peers = new Map<string, JanusPeer>();
  private routes: PeerRoute[] = [];
  private lastFeedId = 0;
  private isUpdateQueued = false;
  private isClosed = false;

  constructor(
    url: string,
    apiSecret: string | undefined,
    private readonly listener: RoomListener,
  ) {
    this.session = new JanusSession(url, apiSecret, {
      onMessage: message => this.receiveMessage(message),
      onClose: error => this.failRoom(error),
    });
    this.enqueueTask(async () => {
      await this.session.open();
      await this.sendRoomRequest({
        request: 'create',
        is_private: true,
        // The meeting enforces the participant limit. Janus also counts peers that are leaving.
        publishers: 1000,
        audiocodec: 'opus',
        videocodec: 'vp8',
        opus_dtx: true,
        opus_fec: true,
        bitrate: MAX_VIDEO_BITS_PER_SECOND,
      });
    });
  }

  addPeer(peerId: string, publishOffer: string): void {
    const peer = new JanusPeer(this.session, this.credentials, peerId, (this.lastFeedId += 1));
    this.peers.set(peerId, peer);
    this.enqueueTask(() =>
      this.runForPeer(peer, async () => {
        const sdp = await peer.publish(publishOffer);
        this.listener.onPeerEvent({ type: 'publishAnswer', peerId, sdp });
      }),
    );
  }

  acceptAnswer(peerId: string, subscribeAnswer: string): void {
    const peer = this.peers.get(peerId);
    if (peer)
      this.enqueueTask(() => this.runForPeer(peer, () => peer.acceptAnswer(subscribeAnswer)));
  }

  removePeer(peerId: string): void {
    const peer = this.peers.get(peerId);
    if (!peer) return;
    this.peers.delete(peerId);
    this.enqueueTask(() => peer.detachHandles());
    this.enqueueUpdate();
  }

  setRoutes(routes: PeerRoute[]): void {
    this.routes = routes;
    this.enqueueUpdate();
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.peers.clear();
    this.enqueueTask(async () => {
      await this.sendRoomRequest({ request: 'destroy' });
      this.session.close();
    });
  }

  private async sendRoomRequest(body: object): Promise<void> {
    const handleId = await this.session.attachHandle();
    await this.session.sendToPlugin(handleId, {
      ...body,
      ...this.credentials,
      secret: this.secret,
    });
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.runExclusively(task).catch((error: Error) => this.failRoom(error));
  }

  private enqueueUpdate(): void {
    if (this.isUpdateQueued) return;
    this.isUpdateQueued = true;
    this.enqueueTask(() => {
      this.isUpdateQueued = false;
      return this.applyRoutes(this.routes, [...this.peers.values()]);
    });
  }

  private async applyRoutes(routes: PeerRoute[], peers: JanusPeer[]): Promise<void> {
    const publishers = peers.filter(peer => peer.isPublishing);
    // A publisher is muted before anyone subscribes to it.
    await Promise.all(
      publishers.map(peer =>
        this.runForPeer(peer, () =>
          peer.configurePublisher(routes.find(route => route.peerId === peer.id)),
        ),
      ),
    );
    await Promise.all(
      peers.map(peer =>
        this.runForPeer(peer, async () => {
          const feeds = selectSources(routes, peer.id).flatMap(({ sourceId, video }) => {
            const feedId = publishers.find(publisher => publisher.id === sourceId)?.feedId;
            return feedId ? { feedId, video } : [];
          });
          await peer.updateSubscriptions(feeds.map(feed => feed.feedId));
          await peer.selectVideos(feeds.filter(feed => feed.video).map(feed => feed.feedId));
        }),
      ),
    );
  }

  private receiveMessage({ janus: type, sender, jsep, plugindata }: JanusMessage): void {
    if (sender === undefined) return;
    const peers = [...this.peers.values()];
    const peer = peers.find(({ publisherHandleId, subscriberHandleId }) =>
      [publisherHandleId, subscriberHandleId].includes(sender),
    );
    if (!peer) return;
    if (type === 'hangup' || type === 'detached') {
      this.failPeer(peer);
    } else if (type === 'webrtcup' && sender === peer.publisherHandleId) {
      peer.isPublishing = true;
      this.enqueueUpdate();
    } else if (jsep?.type === 'offer') {
      peer.subscribedStreams = plugindata?.data.streams ?? [];
      const tracks = peer.subscribedStreams.flatMap(({ mid, feed_id: feedId }) => {
        const source = peers.find(candidate => candidate.feedId === feedId);
        return source ? { mid, sourceId: source.id } : [];
      });
      this.enqueueUpdate();
      this.listener.onPeerEvent({ type: 'subscribeOffer', peerId: peer.id, sdp: jsep.sdp, tracks });
    }
  }

  /** A refused request ends this peer alone. */
  private async runForPeer(peer: JanusPeer, action: () => Promise<void>): Promise<void> {
    if (!this.peers.has(peer.id)) return;
    try {
      await action();
    } catch (error) {
      if (!(error instanceof JanusError)) throw error;
      this.failPeer(peer, error.message);
    }
  }

  private failPeer(peer: JanusPeer, reason?: string): void {
    this.removePeer(peer.id);
    this.listener.onPeerEvent({ type: 'failure', peerId: peer.id, reason });
  }

  private failRoom(error: Error): void {
    this.session.close();
    if (this.isClosed) return;
    this.isClosed = true;
    this.listener.onFailure(error);
  }
}

/** Carries media through Janus's VideoRoom plugin. Each room has a connection of its own. */
export function createJanusEngine(url: string, apiSecret: string | undefined): MediaEngine {
  return {
    createRoom: listener => new JanusRoom(url, apiSecret, listener),
    close: () => Promise.resolve(),
  };
}
