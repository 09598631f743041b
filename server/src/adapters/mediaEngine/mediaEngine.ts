export const MAX_VIDEO_BITS_PER_SECOND = 1_000_000;

/** What one peer sends and receives. An engine forwards nothing that no route allows. */
export interface PeerRoute {
  peerId: string;
  sendsAudio: boolean;
  sendsVideo: boolean;
  /** The peers whose audio this peer receives. */
  sourceIds: string[];
  /** The members of `sourceIds` whose video it receives too. */
  videoSourceIds: string[];
}

export interface SubscribedTrack {
  mid: string;
  sourceId: string;
}

export type PeerEvent = { peerId: string } & (
  | { type: 'publishAnswer'; sdp: string }
  | { type: 'subscribeOffer'; sdp: string; tracks: SubscribedTrack[] }
  /** `reason` is absent when the client closed or lost its connection. */
  | { type: 'failure'; reason?: string }
);

export interface RoomListener {
  onPeerEvent(event: PeerEvent): void;
  /** The room and its peers are lost. A later `createRoom` starts afresh. */
  onFailure(error: Error): void;
}

/**
 * A selective forwarding unit's room. A peer has two connections: it offers the one on which it
 * publishes, and answers the engine's offers, one at a time, for the one on which it subscribes.
 * Calls take effect in order, and results and failures reach the room's listener.
 */
export interface MediaRoom {
  addPeer(peerId: string, publishOffer: string): void;
  acceptAnswer(peerId: string, subscribeAnswer: string): void;
  removePeer(peerId: string): void;
  /** Replaces every route. Routes can name peers that are not added yet. */
  setRoutes(routes: PeerRoute[]): void;
  close(): void;
}

export interface MediaEngine {
  createRoom(listener: RoomListener): MediaRoom;
  close(): Promise<void>;
}
