import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {WebView} from 'react-native-webview';
import {openExternal} from '../../../utils/openExternal';
import {textScale} from '../../../utils/textScale';
import type {FrameProps} from './frameProps';
import {NeedsConnection} from './NeedsConnection';

const MAX_RESTARTS = 3;

/** The server's viewer page. */
export function ViewerFrame(props: FrameProps): ReactElement {
  const [failed, setFailed] = useState(false);
  // A phone short of memory ends a web view's process, which leaves it blank.
  const [restarts, setRestarts] = useState(0);
  return failed ? (
    <ScrollView>
      <NeedsConnection onRetry={() => setFailed(false)} />
    </ScrollView>
  ) : (
    <ViewerPage
      key={restarts}
      {...props}
      onFail={() => setFailed(true)}
      onLost={() => (restarts < MAX_RESTARTS ? setRestarts(restarts + 1) : setFailed(true))}
    />
  );
}

type PageProps = FrameProps & {onFail: () => void; onLost: () => void};

function ViewerPage({
  title,
  urlToLoad,
  fragment,
  onPlace,
  onFail,
  onLost,
}: PageProps): ReactElement {
  const view = useRef<WebView<object>>(null);
  // iOS's text size does not reach a web page, and Android's moves a PDF's words off their print. So the page is told.
  const [source] = useState(() => ({uri: `${urlToLoad()}&scale=${textScale()}${fragment}`}));
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (loaded) {
      view.current?.injectJavaScript(`location.hash = ${JSON.stringify(fragment)}; true;`);
    }
  }, [fragment, loaded]);

  /** A document's links open outside the app. */
  function mayLoad(request: {url: string}): boolean {
    const isViewer = request.url.split('?')[0] === source.uri.split('?')[0];
    if (!isViewer) {
      void openExternal(request.url);
    }
    return isViewer;
  }

  return (
    <WebView<object>
      ref={view}
      accessibilityLabel={title}
      source={source}
      // Otherwise the library itself hands unlisted schemes to other apps.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={({nativeEvent}) => openExternal(nativeEvent.targetUrl)}
      onLoad={() => setLoaded(true)}
      onError={onFail}
      onHttpError={onFail}
      onContentProcessDidTerminate={onLost}
      onRenderProcessGone={onLost}
      onMessage={({nativeEvent}) => onPlace(nativeEvent.data)}
      textZoom={100}
      bounces={false}
      nestedScrollEnabled
    />
  );
}
