import type {BidWages} from '@bidfinder/core/api/wages';
import type {CrewRow} from '@bidfinder/core/api/worksheets';
import {checkWage} from '@bidfinder/core/pricing/checks';
import {withCell, withoutCrew} from '@bidfinder/core/pricing/worksheet';
import {WORKSHEET_LIMITS, type CrewField} from '@bidfinder/core/pricing/worksheet-shape';
import {
  describeWageCheck,
  FIELD_LABELS,
  formatCents,
} from '@bidfinder/core/pricing/worksheet-words';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WorksheetState} from '../../../features/price/worksheetApi';
import {textScale} from '../../../utils/textScale';
import {Banner} from '../../ui/Banner';
import {Card} from '../../ui/Card';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {IconButton} from '../../ui/IconButton';
import {TextField} from '../../ui/TextField';
import {Txt} from '../../ui/Txt';
import {FigureField} from './FigureField';

type Props = {
  row: CrewRow;
  cents: number;
  wages: BidWages | undefined;
  change: WorksheetState['change'];
};

const NARROWEST_FIELD = 96;

export function CrewCard({row, cents, wages, change}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const flexBasis = NARROWEST_FIELD * textScale();
  const name = row.name.trim() || 'this row';
  const check = checkWage(row, wages);
  const typeIn = (field: CrewField) => (text: string) =>
    change(sheet => withCell(sheet, {rowId: row.id, field}, text));
  const remove = (): void => change(sheet => withoutCrew(sheet, row.id));
  const isTypedIn = row.hours !== '' || (!row.listed && row.name + row.base + row.fringe !== '');
  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.name}>
          {row.listed ? (
            <Txt kind="strong">{row.name}</Txt>
          ) : (
            <TextField
              label={FIELD_LABELS.name}
              maxLength={WORKSHEET_LIMITS.name}
              value={row.name}
              onChangeText={typeIn('name')}
            />
          )}
        </View>
        <IconButton
          icon={Trash2}
          ink="muted"
          label={`Remove ${name}`}
          onPress={() => (isTypedIn ? setAsking(true) : remove())}
        />
      </View>
      <View style={styles.figures}>
        {(['hours', 'base', 'fringe'] as const).map(field => (
          <View key={field} style={[styles.figure, {flexBasis}]}>
            <FigureField field={field} of={name} text={row[field]} onType={typeIn(field)} />
          </View>
        ))}
      </View>
      {check && (
        <Banner
          icon={TriangleAlert}
          tone={check.kind === 'gone' ? 'amber' : 'red'}
          message={describeWageCheck(check)}
        />
      )}
      <Txt kind="small" ink="muted">
        {formatCents(cents)} in wages and fringe
      </Txt>
      <ConfirmDialog
        danger
        visible={asking}
        title="Remove this row?"
        message="Its hours and rates leave the worksheet."
        confirmLabel="Remove"
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {flexDirection: 'row', alignItems: 'center', gap: 4},
  name: {flex: 1},
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  figure: {flexGrow: 1, flexShrink: 1},
});
