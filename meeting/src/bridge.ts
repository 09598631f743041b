import {
  meetingCommandSchema,
  parseMeetingMessage,
  type MeetingCommand,
  type MeetingPageMessage,
} from '@derkenar/contract';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** Returns the function that posts to the app, or undefined when the page is opened alone. */
export function connectBridge(
  onCommand: (command: MeetingCommand) => void,
): ((message: MeetingPageMessage) => void) | undefined {
  const webView = window.ReactNativeWebView;
  if (!webView && window.parent === window) return undefined;

  function receiveMessage(event: MessageEvent): void {
    // The WebView's events have no source.
    if (event.source !== (webView ? null : window.parent)) return;
    const command = parseMeetingMessage(meetingCommandSchema, event.data);
    if (command) onCommand(command);
  }
  // Android dispatches on the document without bubbling, and iOS on the window.
  addEventListener('message', receiveMessage, { capture: true });

  return message => {
    if (webView) webView.postMessage(JSON.stringify(message));
    // The frame-ancestors directive limits the parent to CORS_ORIGINS.
    else window.parent.postMessage(JSON.stringify(message), '*');
  };
}
