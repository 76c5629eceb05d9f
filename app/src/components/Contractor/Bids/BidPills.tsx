import {describeSetAside} from '@bidfinder/core/bids/set-asides';
import {STAGE_WORDS, type Stage} from '@bidfinder/core/bids/stages';
import {RESULT_LABELS, type Verdict} from '@bidfinder/core/scorecard/scorecard';
import type {ReactElement} from 'react';
import {Pill} from '../../ui/Pill';

export function StagePill({stage}: {stage: Stage}): ReactElement {
  return <Pill label={STAGE_WORDS[stage].label} tone={stage === 'open' ? 'green' : 'amber'} />;
}

export function SetAsidePill({code}: {code: string | null}): ReactElement | null {
  const setAside = describeSetAside(code);
  return setAside && <Pill label={setAside.label} tone={setAside.needs ? 'amber' : 'blue'} />;
}

export function ScorePill({result}: Pick<Verdict, 'result'>): ReactElement {
  return (
    <Pill label={`Scored: ${RESULT_LABELS[result]}`} tone={result === 'go' ? 'green' : 'red'} />
  );
}

export function SamplePill(): ReactElement {
  return <Pill label="Sample" tone="grey" />;
}
