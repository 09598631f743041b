import { parse } from 'sdp-transform';
import type { PeerRoute } from '../mediaEngine';
import { JanusError, type JanusSession, type JanusStream } from './janusSession';

const NO_SUCH_FEED = 428;

/** The members of every request that joins a room. */
export interface RoomCredentials {
  room: number;
  pin: string;
}

/** A peer's publisher and subscriber in a VideoRoom. Call one method at a time. */
export class JanusPeer {
  publisherHandleId: number | undefined;
  subscriberHandleId: number | undefined;
  /** Janus accepts a subscription to a feed only once its publisher is connected. */
  isPublishing = false;
  /** The sections of the latest offer. */
  subscribedStreams: JanusStream[] = [];
  private publishedStreams: JanusStream[] = [];
  /** Undefined until the subscriber joins, which needs at least one feed. */
  private subscribedFeedIds: number[] | undefined;

  constructor(
    private readonly session: JanusSession,
    private readonly credentials: RoomCredentials,
    readonly id: string,
    readonly feedId: number,
  ) {}

  /** Returns the answer. */
  async publish(sdp: string): Promise<string> {
    this.publisherHandleId = await this.session.attachHandle();
    const { jsep } = await this.session.sendToPlugin(
      this.publisherHandleId,
      { request: 'joinandconfigure', ptype: 'publisher', ...this.credentials, id: this.feedId },
      { type: 'offer', sdp },
    );
    if (!jsep) throw new Error('Janus sent no answer to a publish offer');
    this.publishedStreams = parse(jsep.sdp).media.map(({ mid, type }) => ({
      mid: String(mid),
      type,
    }));
    return jsep.sdp;
  }

  async configurePublisher(route: PeerRoute | undefined): Promise<void> {
    await this.configureStreams(
      this.publisherHandleId,
      this.publishedStreams,
      ({ type }) => (type === 'audio' ? route?.sendsAudio : route?.sendsVideo) === true,
    );
  }

  async updateSubscriptions(feedIds: number[]): Promise<void> {
    const currentIds = this.subscribedFeedIds;
    const subscribe = feedIds.filter(id => !currentIds?.includes(id)).map(feed => ({ feed }));
    const unsubscribe = currentIds?.filter(id => !feedIds.includes(id)).map(feed => ({ feed }));
    if (subscribe.length === 0 && !unsubscribe?.length) return;
    const handleId = (this.subscriberHandleId ??= await this.session.attachHandle());

    if (unsubscribe?.length) {
      await this.session.sendToPlugin(handleId, { request: 'unsubscribe', streams: unsubscribe });
      this.subscribedFeedIds = currentIds?.filter(id => feedIds.includes(id));
    }
    if (subscribe.length === 0) return;
    // use_msid gives each publisher's tracks a stream of their own, within which a receiver syncs.
    const request = currentIds
      ? { request: 'subscribe' }
      : { request: 'join', ptype: 'subscriber', ...this.credentials, use_msid: true };
    try {
      await this.session.sendToPlugin(handleId, { ...request, streams: subscribe });
      this.subscribedFeedIds = feedIds;
    } catch (error) {
      // That publisher's hangup event follows, and repeats this update without its feed.
      if (!(error instanceof JanusError && error.code === NO_SUCH_FEED)) throw error;
    }
  }

  async selectVideos(feedIds: number[]): Promise<void> {
    await this.configureStreams(
      this.subscriberHandleId,
      this.subscribedStreams.filter(stream => stream.type === 'video' && stream.feed_id),
      stream => feedIds.includes(Number(stream.feed_id)),
    );
  }

  async acceptAnswer(sdp: string): Promise<void> {
    if (this.subscriberHandleId === undefined) return;
    const jsep = { type: 'answer', sdp } as const;
    await this.session.sendToPlugin(this.subscriberHandleId, { request: 'start' }, jsep);
  }

  async detachHandles(): Promise<void> {
    for (const handleId of [this.subscriberHandleId, this.publisherHandleId])
      if (handleId !== undefined) await this.session.detachHandle(handleId);
  }

  private async configureStreams(
    handleId: number | undefined,
    streams: JanusStream[],
    isSent: (stream: JanusStream) => boolean,
  ): Promise<void> {
    const changedStreams = streams.filter(stream => stream.send !== isSent(stream));
    if (handleId === undefined || changedStreams.length === 0) return;
    for (const stream of changedStreams) stream.send = isSent(stream);
    await this.session.sendToPlugin(handleId, {
      request: 'configure',
      streams: changedStreams.map(({ mid, send }) => ({ mid, send })),
    });
  }
}
