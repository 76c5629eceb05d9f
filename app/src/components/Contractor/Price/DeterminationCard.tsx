import type {Determination} from '@bidfinder/core/api/wages';
import {describeSource} from '@bidfinder/core/documents/passages';
import {
  detailDetermination,
  LAW_MEANINGS,
  nameDetermination,
} from '@bidfinder/core/pricing/wage-words';
import {listInWords} from '@bidfinder/core/units/counts';
import ScanText from 'lucide-react-native/icons/scan-text';
import type {ReactElement} from 'react';
import {Banner} from '../../ui/Banner';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Txt} from '../../ui/Txt';

type Props = {determination: Determination; onOpen: () => void};

export function DeterminationCard({determination, onOpen}: Props): ReactElement {
  const {law, source, replaces} = determination;
  return (
    <Card>
      <ListRow
        label={describeSource(source)}
        title={nameDetermination(determination)}
        detail={detailDetermination(determination)}
        onPress={onOpen}
      />
      <Txt kind="small" ink="muted">
        {LAW_MEANINGS[law]}
        {replaces.length > 0 &&
          ` It replaces the older one in ${listInWords([...new Set(replaces)])}.`}
      </Txt>
      {source.byOcr && (
        <Banner
          icon={ScanText}
          message="This was read from a scan. Check each figure against its line."
        />
      )}
    </Card>
  );
}
