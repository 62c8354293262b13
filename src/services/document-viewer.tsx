import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface DocumentViewerProps {
  /** The server's viewer page. Its fragment names the file. */
  url: string;
  /** Read by screen readers. */
  label: string;
  /** Called if the page itself cannot load. The page reports a failure of the file. */
  onError: () => void;
}

const VIEWER_URL_PATTERN = /\/viewer\/page\/index\.html(#|$)/;

export function DeviceDocumentViewer({ url, label, onError }: DocumentViewerProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={label}
      style={styles.webView}
      onShouldStartLoadWithRequest={(request) => VIEWER_URL_PATTERN.test(request.url)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which flashes in the dark theme until the page has loaded.
  webView: { backgroundColor: 'transparent' },
});
