import {formatInstant} from '@bidfinder/core/units/time';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useAdviserList} from '../../features/adviser/adviserApi';
import {useNow} from '../../hooks/useNow';
import {Card} from '../ui/Card';
import {MarkedText} from '../ui/MarkedText';
import {Quote} from '../ui/Quote';
import {Txt} from '../ui/Txt';
import {ConsoleList} from './ConsoleList';

const EMPTY = {
  icon: Flag,
  title: 'No reported answers',
  message: 'Coach answers that contractors report show here.',
};

export function ReportList(): ReactElement {
  const {zone} = useNow();
  return (
    <ConsoleList query={useAdviserList('reports')} empty={EMPTY}>
      {({id, question, answer, engine, bidTitle, reportedAt}) => (
        <Card key={id}>
          <Txt kind="caption" ink="muted">
            {[
              formatInstant(reportedAt, zone),
              engine === 'model' ? 'AI answer' : 'Built-in answer',
              bidTitle,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Txt>
          <Txt kind="smallStrong">{question}</Txt>
          <Quote>
            <MarkedText text={answer} />
          </Quote>
        </Card>
      )}
    </ConsoleList>
  );
}
