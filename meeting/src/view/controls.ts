import type { MeetingState } from '@derkenar/contract';
import { Hand, Mic, MicOff, PhoneOff, Video, VideoOff, type IconNode } from 'lucide';
import type { MeetingSession } from '../meetingSession';
import type { Messages } from '../messages';
import { createButton, createElement, createIcon, type View } from './elements';

function createToggle(
  label: string,
  icons: { on: IconNode; off: IconNode },
  onToggle: (isOn: boolean) => void,
): View<boolean> {
  const onIcon = createIcon(icons.on);
  const offIcon = createIcon(icons.off);
  const element = createButton('control', () => onToggle(!offIcon.hidden), onIcon, offIcon, label);
  return {
    element,
    update(isOn) {
      element.setAttribute('aria-pressed', String(isOn));
      onIcon.hidden = !isOn;
      offIcon.hidden = isOn;
    },
  };
}

/** The controls of a page that is opened alone. In the app, the native screen draws its own. */
export function createControls(session: MeetingSession, messages: Messages): View<MeetingState> {
  const microphone = createToggle(messages.microphone, { on: Mic, off: MicOff }, isOn =>
    session.runCommand({ type: 'setMicrophone', isOn }),
  );
  const camera = createToggle(messages.camera, { on: Video, off: VideoOff }, isOn =>
    session.runCommand({ type: 'setCamera', isOn }),
  );
  const hand = createToggle(messages.raiseHand, { on: Hand, off: Hand }, isRaised =>
    session.runCommand({ type: 'setHand', isRaised }),
  );
  const leave = createButton(
    'control leave',
    () => session.end('left'),
    createIcon(PhoneOff),
    messages.leave,
  );
  const element = createElement(
    'div',
    { class: 'controls' },
    microphone.element,
    camera.element,
    hand.element,
    leave,
  );
  return {
    element,
    update(state) {
      element.hidden = state.status === 'ended';
      microphone.update(state.microphone === 'on');
      camera.update(state.camera === 'on');
      hand.update(state.participants.some(({ isSelf, isHandRaised }) => isSelf && isHandRaised));
    },
  };
}
