import { type ReactElement, useEffect, useEffectEvent } from 'react';
import type { WebViewProps } from '../../src/types/devices';

/** Names the page instead of loading it, since the preview makes no network request. */
export function PlaceholderWebView({
  url,
  onLoad,
}: WebViewProps): ReactElement {
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => {
    reportLoad();
  }, [url]);

  return (
    <div className="notice">
      <h2>Video search</h2>
      <p>The preview stays offline. On a phone, this page opens here:</p>
      <p>{url}</p>
    </div>
  );
}
