import {dayInWords} from '@bidfinder/core/units/time';
import BookOpen from 'lucide-react-native/icons/book-open';
import type {ReactElement} from 'react';
import {Card} from '../../../components/ui/Card';
import {MarkedText} from '../../../components/ui/MarkedText';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';
import {Txt} from '../../../components/ui/Txt';
import {Waiting} from '../../../components/ui/Waiting';
import {useGuideEntry} from '../../../features/coach/coachApi';
import type {ScreenProps} from '../../../types/routes';

export function GuideEntryScreen({route}: ScreenProps<'GuideEntry'>): ReactElement {
  const query = useGuideEntry(route.params.entryId);
  const entry = query.data;
  return (
    <Page header={<TopBar title="Guide" />}>
      {entry ? (
        <Card title={entry.title} icon={BookOpen}>
          <MarkedText text={entry.text} />
          <Txt kind="caption" ink="muted">
            {`Source: ${entry.citation}. Checked ${dayInWords(entry.checkedOn, 'MMMM D, YYYY')}. Rules change, and a solicitation's own terms come first.`}
          </Txt>
        </Card>
      ) : (
        <Waiting query={query} />
      )}
    </Page>
  );
}
