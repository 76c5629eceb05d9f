import type {Situation} from '@bidfinder/core/bids/known-bid';
import {describeRecipient, draftLink} from '@bidfinder/core/bids/mail-draft-words';
import {draftsFor} from '@bidfinder/core/bids/mail-drafts';
import type {ChecklistItem} from '@bidfinder/core/checklist/checklist';
import {passageOf, type Quoted} from '@bidfinder/core/documents/fact-words';
import {describeSource} from '@bidfinder/core/documents/passages';
import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../../constants/theme';
import {setTicked} from '../../../features/checklist/checklistApi';
import {useContractor} from '../../../features/profile/contractor';
import {openExternal} from '../../../utils/openExternal';
import {CheckRow} from '../../ui/CheckRow';
import {TextLink} from '../../ui/TextLink';
import {useBidMoves} from './bidMoves';

type Props = {step: ChecklistItem; situation: Situation; ticked: boolean};

export function ChecklistStep({step, situation: {bid, now, zone}, ticked}: Props): ReactElement {
  const {id, label, detail, fact, also} = step;
  const contractor = useContractor();
  const navigation = useNavigation();
  const isPrice = id === 'price';
  const {show} = useBidMoves(bid.noticeId);
  const draft = step.draft && draftsFor(bid, now, zone).find(({kind}) => kind === step.draft);
  const linkTo = (quoted: Quoted, before = ''): ReactElement => (
    <TextLink
      icon={FileText}
      label={`${before}${describeSource(quoted.source)}`}
      onPress={() => show({passage: passageOf(quoted)})}
      style={styles.source}
    />
  );
  return (
    <View style={styles.step}>
      <CheckRow
        label={label}
        detail={detail}
        checked={ticked}
        onChange={to => setTicked(bid, id, to)}
      />
      {(fact || also || draft || isPrice) && (
        <View style={styles.links}>
          {fact && linkTo(fact)}
          {also && linkTo(also.fact, `${also.label}: `)}
          {isPrice && (
            <TextLink
              icon={Calculator}
              label="Open the worksheet"
              onPress={() =>
                navigation.navigate('Price', {noticeId: bid.noticeId, tab: 'Worksheet'})
              }
            />
          )}
          {draft && (
            <TextLink
              icon={MailPlus}
              label="Draft the email"
              accessibilityHint={describeRecipient(draft)}
              onPress={() => openExternal(draftLink(draft, bid, contractor))}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.line},
  source: {paddingVertical: 10},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    paddingLeft: 34,
    marginBottom: -10,
  },
});
