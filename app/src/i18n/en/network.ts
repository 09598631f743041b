import type { network as turkish } from '../tr/network';

export const network: typeof turkish = {
  unreachable: {
    title: 'Can’t reach Derkenar',
    message: 'The server isn’t answering right now. Try again shortly.',
  },
};
