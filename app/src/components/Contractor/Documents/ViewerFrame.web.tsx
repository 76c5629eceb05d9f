import {useEffect, useRef, useState, type ReactElement} from 'react';
import type {FrameProps} from './frameProps';

const FILL = {flex: 1, minHeight: 0, width: '100%', border: 0};

export function ViewerFrame({title, urlToLoad, fragment, onPlace}: FrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [first] = useState(() => ({url: urlToLoad(), fragment}));

  useEffect(() => {
    const page = frame.current?.contentWindow;
    // Changing `src` would add a step to the browser's Back button.
    if (fragment !== first.fragment) {
      page?.location.replace(first.url + fragment);
    }
  }, [first, fragment]);

  useEffect(() => {
    function listen({source, data}: MessageEvent): void {
      // Browser extensions post from frames too.
      if (source === frame.current?.contentWindow && typeof data?.place === 'string') {
        onPlace(data.place);
      }
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onPlace]);

  return <iframe ref={frame} title={title} src={first.url + first.fragment} style={FILL} />;
}
