import {isPercent, type FigureField as Field} from '@bidfinder/core/pricing/sums';
import {WORKSHEET_LIMITS} from '@bidfinder/core/pricing/worksheet-shape';
import {FIELD_LABELS, figureError} from '@bidfinder/core/pricing/worksheet-words';
import type {ReactElement} from 'react';
import {TextField} from '../../ui/TextField';

type Props = {
  field: Field;
  /** The crew row's name, which a screen reader needs to tell the rows apart. */
  of?: string;
  text: string;
  hint?: string;
  /** What a percentage comes to. */
  amount?: string;
  onType: (text: string) => void;
};

export function FigureField({field, of, text, hint, amount, onType}: Props): ReactElement {
  const unit = field === 'hours' ? '' : isPercent(field) ? ' (%)' : ' ($)';
  const label = FIELD_LABELS[field] + unit;
  return (
    <TextField
      label={label}
      aria-label={of ? `${label}, ${of}` : label}
      inputMode="decimal"
      autoCorrect={false}
      maxLength={WORKSHEET_LIMITS.cell}
      value={text}
      onChangeText={onType}
      error={figureError(text, field)}
      hint={amount ? `Comes to ${amount}. ${hint}` : hint}
    />
  );
}
