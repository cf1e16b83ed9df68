// Stands in for react-native-webview. A test plays the part of the page in each view that mounts.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

/** One entry for every view that has mounted: its latest props, and the messages sent to it. */
export const webViews = [];

export function WebView({ ref, ...props }) {
  const view = useRef({ received: [] });
  useLayoutEffect(() => void webViews.push(view.current), []);
  useLayoutEffect(() => void (view.current.props = props));
  useImperativeHandle(ref, () => ({
    postMessage: (text) => view.current.received.push(JSON.parse(text)),
  }));
  return null;
}
