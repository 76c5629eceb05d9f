import {
  describeMatch,
  findQuote,
  findWords,
  type Passage,
} from '@bidfinder/core/documents/passages';
import FileText from 'lucide-react-native/icons/file-text';
import {useMemo, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../ui/EmptyState';
import {FindBar} from './FindBar';
import {HighlightedText} from './HighlightedText';

type Props = {text: string; passage: Passage | null};

/** The notice's own text. It is drawn by the app, so it can be read and searched offline. */
export function NoticeView({text, passage}: Props): ReactElement {
  // A search stands until the next passage comes.
  const [search, setSearch] = useState({query: '', index: 0, over: passage});
  const {query, index} = search.over === passage ? search : {query: '', index: 0};
  const searching = query.trim() !== '';
  const spans = useMemo(() => {
    const quoted = passage && findQuote(text, passage.quote);
    return searching ? findWords(text, query) : quoted ? [quoted] : [];
  }, [text, passage, query, searching]);

  if (text.trim() === '') {
    return (
      <ScrollView>
        <EmptyState
          icon={FileText}
          title="This notice has no text here"
          message="The details are in its attachments, or on SAM.gov."
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.view}>
      <FindBar
        query={query}
        result={searching ? describeMatch(index, spans.length) : null}
        onChange={typed => setSearch({query: typed, index: 0, over: passage})}
        onStep={step =>
          setSearch({
            query,
            index: (index + step + spans.length) % spans.length || 0,
            over: passage,
          })
        }
      />
      <HighlightedText text={text} spans={spans} focus={spans[index]} stressFocus={searching} />
    </View>
  );
}

const styles = StyleSheet.create({view: {flex: 1}});
