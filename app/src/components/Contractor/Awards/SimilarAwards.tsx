import type {KnownBid} from '@bidfinder/core/bids/known-bid';
import {FEWEST_PRICES_TO_COMPARE, pricesOf} from '@bidfinder/core/pricing/award-prices';
import {describeSimilar, SAMPLE_AWARDS} from '@bidfinder/core/pricing/award-words';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import {useState, type ReactElement} from 'react';
import {useJobAwards} from '../../../features/awards/awardsApi';
import {useTradeOfBid} from '../../../features/awards/useTradeOfBid';
import {Banner} from '../../ui/Banner';
import {Card} from '../../ui/Card';
import {Txt} from '../../ui/Txt';
import {Waiting} from '../../ui/Waiting';
import {AwardRow} from './AwardRow';
import {PricePlot} from './PricePlot';
import {TradeChoice} from './TradeChoice';

type Props = {bid: KnownBid};

export function SimilarAwards({bid}: Props): ReactElement {
  const [trade, setTrade] = useState(useTradeOfBid(bid));
  const query = useJobAwards(bid, trade);
  if (!query.data) {
    return <Waiting query={query} />;
  }
  const {similar, total, sample} = query.data;
  const prices = pricesOf(similar);
  return (
    <>
      {sample && <Banner icon={FlaskConical} tone="blue" message={SAMPLE_AWARDS} />}
      <Card title={describeSimilar(query.data, trade)}>
        <TradeChoice chosen={trade} onChoose={setTrade} />
        {prices.length >= FEWEST_PRICES_TO_COMPARE ? (
          <>
            <PricePlot prices={prices} />
            <Txt kind="small" ink="muted">
              Each dot is the price of one job below. They differ in size, so they don't tell you
              what this one will go for.
            </Txt>
          </>
        ) : (
          <Txt kind="small" ink="muted">
            That is too few prices to compare. Work out yours from your own costs.
          </Txt>
        )}
      </Card>
      {similar.length > 0 && (
        <Card
          title={
            total > similar.length
              ? `The ${similar.length} nearest and newest`
              : 'Nearest and newest first'
          }>
          <Txt kind="caption" ink="muted">
            Miles are from this job.
          </Txt>
          {similar.map(award => (
            <AwardRow key={award.noticeId} award={award} sample={sample} />
          ))}
        </Card>
      )}
    </>
  );
}
