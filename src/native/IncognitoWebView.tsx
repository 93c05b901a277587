import type { ReactElement } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { WebViewProps } from '../types/devices';

/** The library opens a URL outside this list in another app, so the list allows all. */
const ORIGIN_WHITELIST = ['*'];

/** Blocks links into other apps, local files and unencrypted pages. */
function isAllowedRequest({ url }: Pick<WebViewNavigation, 'url'>): boolean {
  return url.startsWith('https://') || url.startsWith('about:');
}

export function IncognitoWebView({
  url,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      thirdPartyCookiesEnabled={false}
      // iOS only. On Android, the patch in patches/ denies capture.
      mediaCapturePermissionGrantType="deny"
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isAllowedRequest}
      // Keeps target="_blank" links in this view, where isAllowedRequest sees them.
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
