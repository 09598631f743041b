export const AUDIO_LEVEL_URI = 'urn:ietf:params:rtp-hdrext:ssrc-audio-level';

/**
 * Removes the candidates of a client's description. An engine then learns an address only from an
 * authenticated ICE check, so a client cannot direct its packets at another host.
 */
export function removeCandidates(sdp: string): string {
  return sdp
    .split('\n')
    .filter(line => !/candidate/i.test(line))
    .join('\n');
}

/** True for one audio section and then one video section. Routes would not govern any other. */
export function isPublishOffer(sdp: string): boolean {
  return sdp.match(/^m=\S*/gm)?.join() === 'm=audio,m=video';
}
