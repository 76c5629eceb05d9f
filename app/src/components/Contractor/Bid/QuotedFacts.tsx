import type {BidDetail} from '@bidfinder/core/api/documents';
import type {FactName} from '@bidfinder/core/api/facts';
import {FACT_LABELS} from '@bidfinder/core/fact-words';
import type {Situation} from '@bidfinder/core/known-bid';
import type {Passage} from '@bidfinder/core/passages';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../../utils/plural';
import {Card} from '../../ui/Card';
import {Txt} from '../../ui/Txt';
import {FactQuote} from './FactQuote';
import {FactRow} from './FactRow';
import {KEY_FACTS} from './KeyFacts';

type Props = {situation: Situation; detail: BidDetail; onOpen: (passage: Passage) => void};

const QUOTE_LINES = 5;

function describeGaps({documents, attachmentsKnown}: BidDetail): string {
  const unread = documents.filter(({state}) => state !== 'ready').length;
  if (unread > 0) {
    return `This leaves out ${countOf(unread, 'file')} not read here.`;
  }
  return attachmentsKnown ? '' : 'This leaves out any attachments on SAM.gov.';
}

/** Every fact with the words that it was read from. */
export function QuotedFacts({situation, detail, onOpen}: Props): ReactElement {
  const {facts} = detail;
  // A key fact that was not found has said so already.
  const names = (Object.keys(FACT_LABELS) as FactName[]).filter(
    name => facts[name] || !KEY_FACTS.includes(name),
  );
  return (
    <Card title="What the notice says">
      {names.map(name => (
        <View key={name} style={styles.fact}>
          <FactRow name={name} situation={situation} />
          {facts[name] && <FactQuote fact={facts[name]} lines={QUOTE_LINES} onOpen={onOpen} />}
          {name === 'siteVisit' && facts.siteVisit?.attendance && (
            <FactQuote fact={facts.siteVisit.attendance} lines={QUOTE_LINES} onOpen={onOpen} />
          )}
        </View>
      ))}
      <Txt kind="caption" ink="muted">
        {`Read by software, so check the solicitation before you bid. ${describeGaps(detail)}`}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({fact: {gap: 6}});
