import type {CoachMessage, CoachSource} from '@bidfinder/core/api/coach';
import {VERIFY_REMINDER} from '@bidfinder/core/coach/coach';
import {describeSource, type Passage} from '@bidfinder/core/documents/passages';
import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette} from '../../../constants/theme';
import {copyText} from '../../../utils/copyText';
import {MarkedText, withoutMarks} from '../../ui/MarkedText';
import {TextLink} from '../../ui/TextLink';
import {Txt} from '../../ui/Txt';

type Props = {
  message: CoachMessage;
  onOpenPassage: (passage: Passage) => void;
  onReport: () => void;
};

const ENGINES = {built_in: 'Built-in Coach, not AI', model: 'Written by AI, which can be wrong'};

export function AnswerBubble({
  message: {text, sources, engine, reported},
  onOpenPassage,
  onReport,
}: Props): ReactElement {
  const navigation = useNavigation();

  function linkTo(source: CoachSource, index: number): ReactElement | null {
    if (source.kind === 'app') {
      return null;
    }
    return source.kind === 'guide' ? (
      <TextLink
        key={index}
        icon={BookOpen}
        label={`Guide: ${source.name}`}
        onPress={() => navigation.navigate('GuideEntry', {entryId: source.entryId})}
      />
    ) : (
      <TextLink
        key={index}
        icon={FileText}
        label={describeSource(source)}
        onPress={() =>
          onOpenPassage({documentId: source.documentId, page: source.page, quote: source.quote})
        }
      />
    );
  }

  return (
    <View>
      <View style={styles.bubble}>
        <MarkedText text={text.replace(VERIFY_REMINDER, '').trim()} />
        <View style={styles.sources}>{sources.map(linkTo)}</View>
        <Txt kind="caption" ink="muted">
          {VERIFY_REMINDER}
        </Txt>
      </View>
      <View style={styles.actions}>
        <Txt kind="caption" ink="muted" style={styles.engine}>
          {engine && ENGINES[engine]}
        </Txt>
        <TextLink
          icon={Copy}
          ink="muted"
          label="Copy"
          onPress={() => copyText(withoutMarks(text))}
        />
        <TextLink
          icon={Flag}
          ink="muted"
          label={reported ? 'Reported' : 'Report'}
          disabled={reported}
          onPress={onReport}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    padding: 14,
    gap: 2,
    borderRadius: corners.button,
    borderBottomLeftRadius: 4,
    backgroundColor: palette.page,
  },
  sources: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, minHeight: 6},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 14,
    paddingHorizontal: 4,
  },
  engine: {flexGrow: 1},
});
