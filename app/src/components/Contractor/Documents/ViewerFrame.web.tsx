import {useEffect, useRef, useState, type ReactElement} from 'react';

type Props = {title: string; url: string; fragment: string};

const FILL = {flex: 1, minHeight: 0, width: '100%', border: 0};

export function ViewerFrame({title, url, fragment}: Props): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [first] = useState(url + fragment);

  useEffect(() => {
    // Changing `src` would add a step to the browser's Back button.
    if (url + fragment !== first) {
      frame.current?.contentWindow?.location.replace(url + fragment);
    }
  }, [first, url, fragment]);

  return <iframe ref={frame} title={title} src={first} style={FILL} />;
}
