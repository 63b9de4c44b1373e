import {
  type CSSProperties,
  type ReactElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { EmbeddedPageProps } from './types';

export function EmbeddedPage(props: EmbeddedPageProps): ReactElement {
  return <SandboxedFrame key={props.html} {...props} />;
}

function SandboxedFrame({
  html,
  title,
  onMessage,
  onLost,
  ref,
}: EmbeddedPageProps): ReactElement | null {
  const frame = useRef<HTMLIFrameElement>(null);
  const loaded = useRef(false);
  const [left, setLeft] = useState(false);

  // A sandboxed page has no origin, so only "*" reaches it.
  useImperativeHandle(
    ref,
    () => ({
      post: text => frame.current?.contentWindow?.postMessage(text, '*'),
    }),
    [],
  );

  const receive = useEffectEvent(({ source, data }: MessageEvent<unknown>) => {
    if (source === frame.current?.contentWindow && typeof data === 'string') {
      onMessage(data);
    }
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<unknown>): void => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  // No sandbox flag stops a frame from replacing itself, so one that does is removed.
  const noteLoad = (): void => {
    if (loaded.current) {
      setLeft(true);
      onLost?.();
    }
    loaded.current = true;
  };

  return left ? null : (
    <iframe
      ref={frame}
      title={title}
      srcDoc={html}
      sandbox="allow-scripts"
      style={FILL}
      onLoad={noteLoad}
    />
  );
}

const FILL: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };
