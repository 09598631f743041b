import type { meeting as turkish } from '../tr/meeting';

export const meeting: typeof turkish = {
  title: 'Meeting',
  openSettings: 'Open settings',
  devices: { microphone: 'Mic', camera: 'Camera' },
  denied: {
    microphone: 'Microphone access wasn’t allowed.',
    camera: 'Camera access wasn’t allowed.',
    both: 'Camera and microphone access wasn’t allowed.',
  },
  unavailable: {
    microphone: 'The microphone isn’t available.',
    camera: 'The camera isn’t available.',
    both: 'The camera and microphone aren’t available.',
  },
  entry: {
    question: 'How do you want to join?',
    microphone: { on: 'Everyone will hear you', off: 'You’ll join muted' },
    camera: { on: 'Everyone will see you', off: 'You’ll join without video' },
    needsPermission: 'Needs permission',
    footnote: 'You can turn either on or off during the meeting.',
    join: 'Join now',
    joinListenOnly: 'Join as a listener',
  },
  status: { connecting: 'Connecting', connected: 'Live', reconnecting: 'Connection lost' },
  notices: {
    listenOnly: 'You’re only listening',
    reconnecting: { title: 'Reconnecting…', message: 'The meeting resumes once you’re connected.' },
    mutedByAdmin: { title: 'An admin muted you', message: 'Raise your hand to ask to speak.' },
  },
  controls: { flipCamera: 'Flip camera', hand: 'Raise hand', chat: 'Chat', leave: 'Leave' },
  leaveQuestion: 'Leave the meeting?',
  overrun: 'The meeting is still going on.',
  end: {
    label: 'End meeting',
    title: 'End the meeting for everyone?',
    message: 'Everyone is disconnected and the event ends. This meeting can’t be reopened.',
    confirm: 'End',
  },
  participants: {
    title: 'Participants',
    self: 'You',
    admin: 'Admin',
    listener: 'Listener',
    hasRaisedHand: 'Someone raised a hand',
    handRaised: 'Hand raised',
    mutedByAdmin: 'Muted by an admin',
    microphoneOn: 'Microphone on',
    microphoneOff: 'Microphone off',
    mute: 'Mute',
    allowMicrophone: 'Let them speak',
    remove: 'Remove',
    removeTitle: 'Remove {{name}} from the meeting?',
    removeMessage: 'They can’t return to this meeting until an admin readmits them.',
    removedTitle: 'Removed',
    readmit: 'Readmit',
  },
  chat: {
    title: 'Club chat',
    empty: {
      title: 'No open channel',
      message: 'You can chat here once an admin opens a channel.',
    },
  },
  rejoin: 'Join again',
  refusedTitle: 'You couldn’t join the meeting',
  endings: {
    full: {
      title: 'The meeting is full',
      message: 'Up to {{limit}} people can join. Try again when someone leaves.',
    },
    removed: {
      title: 'You were removed',
      message: 'An admin removed you from the meeting. You can return if you’re readmitted.',
    },
    cancelled: {
      title: 'The event was cancelled',
      message: 'The meeting closed because an admin cancelled its event.',
    },
    closed: {
      title: 'The meeting has ended',
      message: 'Thanks for joining. The event page has the latest details.',
    },
    access_lost: {
      title: 'You no longer have access',
      message: 'Your club membership or your session has ended.',
    },
    suspended: {
      title: 'Your account is suspended',
      message: 'You can’t join meetings while your account is suspended.',
    },
    joined_elsewhere: {
      title: 'You joined on another device',
      message: 'You can be in a meeting on one device at a time.',
    },
    invalid_token: {
      title: 'You couldn’t connect to the meeting',
      message: 'The connection timed out. Try joining again.',
    },
    unsupported: {
      title: 'The meeting can’t open on this device',
      message: 'Update your phone’s software, or join from another device.',
    },
    page_failed: {
      title: 'The meeting couldn’t be opened',
      message: 'Check your connection and try again.',
    },
  },
};
