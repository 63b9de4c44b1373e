// How a page inside EmbeddedPage talks to the app, in a WebView or an iframe.

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function postToHost(text: string): void {
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(text);
  } else {
    window.parent.postMessage(text, '*');
  }
}

export function onHostMessage(listener: (text: string) => void): void {
  window.addEventListener(
    'message',
    ({ source, data }: MessageEvent<unknown>) => {
      const host = window.ReactNativeWebView ? null : window.parent;
      if (source === host && typeof data === 'string') {
        listener(data);
      }
    },
    // Android sends to the document and iOS to the window. Capturing hears both.
    { capture: true },
  );
}
