import {eligibilityOf, type Eligibility, type Reserved} from '@bidfinder/core/bids/eligibility';
import {describeEligibility} from '@bidfinder/core/bids/eligibility-words';
import {STAGE_WORDS, type Stage} from '@bidfinder/core/bids/stages';
import type {HeldCertifications} from '@bidfinder/core/profile/certifications';
import {RESULT_LABELS, type Verdict} from '@bidfinder/core/scorecard/scorecard';
import type {ReactElement} from 'react';
import type {Tone} from '../../../constants/theme';
import {Pill} from '../../ui/Pill';

export const ELIGIBILITY_TONES: Record<Eligibility['verdict'], Tone> = {
  open: 'blue',
  certified: 'green',
  unasked: 'amber',
  check: 'amber',
  uncertified: 'red',
  closed: 'red',
};

export function StagePill({stage}: {stage: Stage}): ReactElement {
  return <Pill label={STAGE_WORDS[stage].label} tone={stage === 'open' ? 'green' : 'amber'} />;
}

export function WhoMayBidPill({
  bid,
  held,
}: {
  bid: Reserved;
  held: HeldCertifications;
}): ReactElement | null {
  const {label} = describeEligibility(bid, held);
  const {verdict} = eligibilityOf(bid, held);
  return label === null ? null : (
    <Pill
      label={verdict === 'certified' ? `${label}: you qualify` : label}
      tone={ELIGIBILITY_TONES[verdict]}
    />
  );
}

export function ScorePill({result}: Pick<Verdict, 'result'>): ReactElement {
  return (
    <Pill label={`Scored: ${RESULT_LABELS[result]}`} tone={result === 'go' ? 'green' : 'red'} />
  );
}

export function SamplePill(): ReactElement {
  return <Pill label="Sample" tone="grey" />;
}
