import type { MeetingViewProps } from '@derkenar/app/src/services/platform/types';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

/** An iframe reports no load failure. The app notices that the page never answers. */
export function BrowserMeetingView({
  url,
  label,
  backgroundColor,
  onMessage,
  ref,
}: MeetingViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { origin } = new URL(url);

  useImperativeHandle(
    ref,
    () => ({ postMessage: data => frameRef.current?.contentWindow?.postMessage(data, origin) }),
    [origin],
  );
  useEffect(() => {
    function receiveMessage(event: MessageEvent<unknown>): void {
      if (event.origin === origin && event.source === frameRef.current?.contentWindow)
        onMessage(event.data);
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [onMessage, origin]);

  return (
    <iframe
      ref={frameRef}
      src={url}
      title={label}
      allow="camera; microphone; autoplay"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
