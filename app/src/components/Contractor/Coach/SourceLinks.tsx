import type {AppLink, CoachSource} from '@bidfinder/core/api/coach';
import {labelSources} from '@bidfinder/core/coach/source-words';
import type {Passage} from '@bidfinder/core/documents/passages';
import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextLink} from '../../ui/TextLink';

type Props = {sources: CoachSource[]; onOpenPassage: (passage: Passage) => void};

const ICONS = {document: FileText, guide: BookOpen, app: ArrowRight};

export function SourceLinks({sources, onOpenPassage}: Props): ReactElement {
  const navigation = useNavigation();

  function follow({screen, noticeId = '', stepNo = 1}: AppLink): void {
    const moves: Record<AppLink['screen'], () => void> = {
      bids: () => navigation.navigate('Tabs', {screen: 'Bids'}, {pop: true}),
      registration: () => navigation.navigate('Tabs', {screen: 'Registration'}, {pop: true}),
      schedule: () => navigation.navigate('Tabs', {screen: 'Schedule'}, {pop: true}),
      bid: () => navigation.navigate('Bid', {noticeId}),
      scorecard: () => navigation.navigate('Scorecard', {noticeId}),
      checklist: () => navigation.navigate('Checklist', {noticeId}),
      wages: () => navigation.navigate('Price', {noticeId, tab: 'Wages'}),
      registrationStep: () => navigation.navigate('RegistrationStep', {stepNo}),
      profile: () => navigation.navigate('EditProfile'),
    };
    moves[screen]?.();
  }

  function open(source: CoachSource): void {
    if (source.kind === 'document') {
      onOpenPassage({documentId: source.documentId, page: source.page, quote: source.quote});
    } else if (source.kind === 'guide') {
      navigation.navigate('GuideEntry', {entryId: source.entryId});
    } else {
      follow(source);
    }
  }

  const labels = labelSources(sources);
  return (
    <View style={styles.sources}>
      {sources.map((source, index) => (
        <TextLink
          key={index}
          icon={ICONS[source.kind]}
          label={labels[index]!}
          onPress={() => open(source)}
          style={styles.source}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  source: {paddingVertical: 6},
  sources: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, minHeight: 6},
});
