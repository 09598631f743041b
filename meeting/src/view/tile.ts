import type { MeetingParticipant } from '@derkenar/contract';
import { AudioLines, Hand, Headphones, MicOff } from 'lucide';
import type { Messages } from '../messages';
import { createAvatar } from './avatar';
import { createElement, createIcon, setText, type ItemView } from './elements';

export interface TileState {
  participant: MeetingParticipant;
  /** Empty when the tile shows no video. */
  tracks: MediaStreamTrack[];
  isSpeaking: boolean;
  isMirrored: boolean;
}

function getRoleLabel({ isListenOnly, role }: MeetingParticipant, messages: Messages): string {
  if (isListenOnly) return ` · ${messages.listener}`;
  return role === 'admin' ? ` · ${messages.admin}` : '';
}

export function createTile(messages: Messages, getToken: () => string): ItemView<TileState> {
  const avatar = createAvatar(getToken);
  const video = createElement('video', { autoplay: '', playsinline: '', 'aria-hidden': 'true' });
  // Audio elements play everyone, on this page of the grid or not.
  video.muted = true;
  const muteBadge = createIcon(MicOff, messages.muted);
  const handBadge = createIcon(Hand, messages.handRaised);
  muteBadge.classList.add('badge', 'mute-badge');
  handBadge.classList.add('badge', 'hand-badge');
  const speakingIcon = createIcon(AudioLines, messages.speaking);
  const listenerIcon = createIcon(Headphones);
  const name = createElement('bdi', { class: 'name' });
  const role = createElement('span', { class: 'role' });
  const label = createElement('div', { class: 'label' }, speakingIcon, listenerIcon, name, role);
  const element = createElement(
    'li',
    { class: 'tile' },
    avatar.element,
    video,
    label,
    handBadge,
    muteBadge,
  );
  // The avatar shows until the first frame.
  video.onloadeddata = () => video.classList.add('is-playing');
  let playedTracks: MediaStreamTrack[] = [];

  function playTracks(tracks: MediaStreamTrack[]): void {
    if (
      tracks.length !== playedTracks.length ||
      tracks.some(track => !playedTracks.includes(track))
    ) {
      playedTracks = tracks;
      video.classList.remove('is-playing');
      video.srcObject = tracks.length > 0 ? new MediaStream(tracks) : null;
    }
    // Moving the element or backgrounding the page can pause it.
    if (video.srcObject && video.paused) video.play().catch(() => undefined);
  }

  return {
    element,
    update({ participant, tracks, isSpeaking, isMirrored }) {
      avatar.update(participant);
      setText(name, participant.isSelf ? messages.self : participant.displayName);
      setText(role, getRoleLabel(participant, messages));
      muteBadge.hidden = participant.isMicrophoneOn;
      handBadge.hidden = !participant.isHandRaised;
      speakingIcon.hidden = !isSpeaking;
      listenerIcon.hidden = !participant.isListenOnly;
      element.classList.toggle('is-speaking', isSpeaking);
      video.classList.toggle('is-mirrored', isMirrored);
      playTracks(tracks);
    },
    dispose() {
      avatar.dispose();
      playTracks([]);
    },
  };
}
