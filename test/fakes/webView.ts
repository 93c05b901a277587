import { type FunctionComponent, useEffect, useEffectEvent } from 'react';
import type { WebViewProps } from '../../src/types/devices';

export interface FakeWebView extends FunctionComponent<WebViewProps> {
  /** One entry per page load. */
  urls: string[];
  /** How each load ends. "pending" calls neither onLoad nor onError. */
  outcome: 'loaded' | 'failed' | 'pending';
}

export function createFakeWebView(): FakeWebView {
  function WebView({ url, onLoad, onError }: WebViewProps): null {
    const finishLoad = useEffectEvent(() => {
      if (webView.outcome === 'loaded') {
        onLoad();
      } else if (webView.outcome === 'failed') {
        onError();
      }
    });
    useEffect(() => {
      webView.urls.push(url);
      finishLoad();
    }, [url]);
    return null;
  }

  const webView: FakeWebView = Object.assign(WebView, {
    urls: [],
    outcome: 'loaded' as const,
  });
  return webView;
}
