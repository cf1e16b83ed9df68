window.ReactNativeWebView.postMessage(JSON.stringify({ type: 'ready' }));
