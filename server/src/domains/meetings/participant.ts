import type { MeetingParticipant, MeetingPresence } from '@derkenar/contract';
import type { PeerRoute } from '../../adapters/mediaEngine/mediaEngine';
import type { ParticipantAccess } from './queries';
import type { SignalSocket } from './signalSocket';
import type { MeetingClaims } from './tokens';

/** One connection of a user to a meeting. */
export interface Participant extends MeetingClaims {
  peerId: string;
  socket: SignalSocket;
  access: ParticipantAccess;
  presence: MeetingPresence;
  /** The users whose tiles are on this participant's screen. */
  videoUserIds: string[];
  hasPublished: boolean;
  lastListJson: string;
}

/** Turns a muted participant's microphone off, so that lifting the mute does not turn it on. */
export function applyMute(participant: Participant): void {
  if (participant.access.isMuted) participant.presence.isMicrophoneOn = false;
}

function filterVisibleParticipants(
  viewer: Participant,
  participants: Participant[],
): Participant[] {
  const visibleUserIds = new Set(viewer.access.visibleUserIds);
  return participants.filter(({ userId }) => visibleUserIds.has(userId));
}

export function buildRoute(viewer: Participant, participants: Participant[]): PeerRoute {
  const sources = filterVisibleParticipants(viewer, participants).filter(
    source => source !== viewer,
  );
  return {
    peerId: viewer.peerId,
    sendsAudio: viewer.presence.isMicrophoneOn,
    sendsVideo: viewer.presence.isCameraOn,
    sourceIds: sources.map(source => source.peerId),
    videoSourceIds: sources
      .filter(source => viewer.videoUserIds.includes(source.userId))
      .map(source => source.peerId),
  };
}

export function buildParticipantList(
  viewer: Participant,
  participants: Participant[],
): MeetingParticipant[] {
  return filterVisibleParticipants(viewer, participants).map(({ userId, access, presence }) => ({
    id: userId,
    displayName: access.displayName,
    avatarUrl: access.avatarUrl,
    role: access.isAdmin ? 'admin' : 'member',
    isSelf: userId === viewer.userId,
    isMutedByAdmin: access.isMuted,
    ...presence,
  }));
}
