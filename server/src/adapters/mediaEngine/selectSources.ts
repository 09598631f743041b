import type { PeerRoute } from './mediaEngine';

export interface SelectedSource {
  sourceId: string;
  audio: boolean;
  video: boolean;
}

/** Returns the peers to which `peerId` subscribes, and which of their tracks are forwarded. */
export function selectSources(routes: PeerRoute[], peerId: string): SelectedSource[] {
  const route = routes.find(candidate => candidate.peerId === peerId);
  if (!route) return [];
  const sourceIds = new Set(route.sourceIds);
  return routes
    .filter(source => sourceIds.has(source.peerId))
    .map(source => ({
      sourceId: source.peerId,
      audio: source.sendsAudio,
      video: source.sendsVideo && route.videoSourceIds.includes(source.peerId),
    }));
}
