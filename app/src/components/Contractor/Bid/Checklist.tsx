import {checklistFor, checklistTitle} from '@bidfinder/core/checklist';
import {passageOf} from '@bidfinder/core/fact-words';
import type {Situation} from '@bidfinder/core/known-bid';
import {describeSource} from '@bidfinder/core/passages';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BidState} from '../../../features/bidDetail/useBid';
import {setTicked, useIsTicked} from '../../../features/checklist/checklistApi';
import {Announcement} from '../../ui/Announcement';
import {Card} from '../../ui/Card';
import {CheckRow} from '../../ui/CheckRow';
import {Page} from '../../ui/Page';
import {TextLink} from '../../ui/TextLink';
import {TopBar} from '../../ui/TopBar';
import {Txt} from '../../ui/Txt';
import {BidNotices} from './BidNotices';
import {SolicitationButton} from './SolicitationButton';
import {useOpenBid} from './useOpenBid';

type Props = {situation: Situation; state: BidState};

export function Checklist({situation, state}: Props): ReactElement {
  const {bid, now, zone} = situation;
  const isTicked = useIsTicked(bid.jobId);
  const openBid = useOpenBid(bid.noticeId);
  const steps = checklistFor(bid, now, zone);
  const done = steps.filter(({id}) => isTicked(id)).length;
  return (
    <Page
      header={<TopBar title={checklistTitle(bid)} />}
      footer={<SolicitationButton url={bid.solicitationUrl} />}>
      <View>
        <Txt kind="subheading" role="heading">
          {bid.title}
        </Txt>
        <Announcement kind="smallLabel" ink={done === steps.length ? 'green' : 'muted'}>
          {`${done} of ${steps.length} done`}
        </Announcement>
      </View>
      <BidNotices situation={situation} state={state} />
      <Card>
        {steps.map(({id, label, detail, fact}) => (
          <View key={id}>
            <CheckRow
              label={label}
              detail={detail}
              checked={isTicked(id)}
              onChange={ticked => setTicked(bid, id, ticked)}
            />
            {fact && (
              <TextLink
                icon={FileText}
                label={describeSource(fact.source)}
                onPress={() => openBid({passage: passageOf(fact)})}
                style={styles.source}
              />
            )}
          </View>
        ))}
      </Card>
      <Txt kind="caption" ink="muted">
        This app sends nothing to the government. The solicitation may ask for more than this list,
        and its word is final.
      </Txt>
    </Page>
  );
}

const styles = StyleSheet.create({source: {paddingLeft: 34, marginBottom: -10}});
