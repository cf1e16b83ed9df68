import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

// Only a secure context has AudioWorklet. Nothing is ever requested from this address.
const PAGE_URL = 'https://localhost/';

const isOwnPage = ({ url }) => url === PAGE_URL || url === 'about:blank';

/** The hidden WebView that runs the audio page. `ref` gets `postMessage(text)`. */
export default function AudioPageView({ ref, html, onMessage, onGone }) {
  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        ref={ref}
        source={{ html, baseUrl: PAGE_URL }}
        onShouldStartLoadWithRequest={isOwnPage}
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        autoManageStatusBarEnabled={false}
        webviewDebuggingEnabled={__DEV__}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onError={onGone}
        onContentProcessDidTerminate={onGone}
        onRenderProcessGone={onGone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The system throttles or stops a web view that has no size or cannot be seen at all.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.02, pointerEvents: 'none' },
});
