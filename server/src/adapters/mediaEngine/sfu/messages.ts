// Messages between the server and its media process.
import type { PeerEvent, PeerRoute } from '../mediaEngine';

export interface NetworkSettings {
  /** The name or address to which clients send media. */
  publicHost: string;
  /** Undefined binds every interface. */
  bindAddress: string | undefined;
  /** The one UDP port of every connection. 0 selects a free port. */
  port: number;
}

export type RoomCommand =
  | { type: 'addPeer' | 'acceptAnswer'; peerId: string; sdp: string }
  | { type: 'removePeer'; peerId: string }
  | { type: 'setRoutes'; routes: PeerRoute[] }
  | { type: 'close' };

export type ParentMessage =
  { type: 'ping' } | { type: 'command'; roomId: number; command: RoomCommand };

export type ChildMessage = { type: 'pong' } | { type: 'event'; roomId: number; event: PeerEvent };
