import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { MeetingViewProps } from './types';

// The WebView hands a URL outside this list to another app, without asking the handler below.
const ALL_ORIGINS = ['*'];

/** Shows the meeting page and keeps the screen awake. It cannot leave the origin of `url`. */
export function MeetingWebView({
  url,
  label,
  backgroundColor,
  onMessage,
  onFailure,
  ref,
}: MeetingViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const urlPrefix = `${new URL(url).origin}/`;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useImperativeHandle(
    ref,
    () => ({ postMessage: data => webViewRef.current?.postMessage(data) }),
    [],
  );
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      aria-label={label}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url.startsWith(urlPrefix)}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode="never"
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onFailure}
      onHttpError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      style={{ backgroundColor }}
    />
  );
}
