import { getInitials, selectByHash, type MeetingParticipant } from '@derkenar/contract';
import { createElement, setText, type ItemView } from './elements';

/** The app's cover colours, in its order, so that a reader has one colour everywhere. */
const COLOR_NAMES = ['rust', 'burgundy', 'teal', 'ochre', 'olive', 'plum'] as const;

/** A participant's photo, over initials that show while it is absent, loading or unavailable. */
export function createAvatar(getToken: () => string): ItemView<MeetingParticipant> {
  const initials = createElement('span');
  const photo = createElement('img', { alt: '', hidden: '' });
  const circle = createElement('div', { class: 'avatar-circle' }, initials, photo);
  const element = createElement('div', { class: 'avatar', 'aria-hidden': 'true' }, circle);
  let avatarUrl: string | null = null;
  let request = new AbortController();

  function clearPhoto(): void {
    request.abort();
    URL.revokeObjectURL(photo.src);
    photo.hidden = true;
  }

  async function loadPhoto(userId: string): Promise<void> {
    request = new AbortController();
    const response = await fetch(`avatars/${userId}`, {
      headers: { authorization: `Bearer ${getToken()}` },
      signal: request.signal,
    });
    if (!response.ok) return;
    photo.src = URL.createObjectURL(await response.blob());
    photo.hidden = false;
  }

  return {
    element,
    update(participant) {
      setText(initials, getInitials(participant.displayName));
      const colorName = selectByHash(participant.displayName, COLOR_NAMES);
      element.style.setProperty('--avatar', `var(--${colorName})`);
      if (participant.avatarUrl === avatarUrl) return;
      avatarUrl = participant.avatarUrl;
      clearPhoto();
      if (avatarUrl) loadPhoto(participant.id).catch(() => undefined);
    },
    dispose: clearPhoto,
  };
}
