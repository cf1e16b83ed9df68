import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

// What react-native-webview gives its page.
const BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, parent.origin) };
</script>`;

const HIDDEN = { position: 'absolute', width: 1, height: 1, border: 0, opacity: 0 };

/** Stands in for AudioPageView in a browser: an iframe that runs the same page. */
export default function AudioPageFrame({ ref, html, onMessage }) {
  const frame = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) =>
      frame.current.contentWindow.dispatchEvent(new MessageEvent('message', { data })),
  }));

  useLayoutEffect(() => {
    const handleMessage = ({ source, data }) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title="Audio page"
      srcDoc={BRIDGE + html}
      allow="autoplay"
      style={HIDDEN}
      tabIndex={-1}
      aria-hidden
    />
  );
}
