import type {Situation} from '@bidfinder/core/bids/known-bid';
import type {Factor} from '@bidfinder/core/scorecard/scorecard';
import {formatUsd, readUsd} from '@bidfinder/core/units/money';
import {useFormik} from 'formik';
import {useState, type ComponentProps} from 'react';
import {object} from 'yup';
import {setPreference} from '../../../features/profile/profileApi';
import {profileFields, readCrewSize} from '../../../features/profile/profileFields';
import {fieldOf} from '../../ui/fieldOf';
import type {TextField} from '../../ui/TextField';

const FIGURES = {
  crew: {
    key: 'crewSize',
    preference: 'crewSize',
    rule: profileFields.crewSize,
    read: readCrewSize,
    write: String,
    input: {label: 'Crew size (optional)', placeholder: 'Such as 5', inputMode: 'numeric'},
  },
  bonding: {
    key: 'capacityUsd',
    preference: 'bondingCapacityUsd',
    rule: profileFields.bondingCapacity,
    read: readUsd,
    write: formatUsd,
    input: {
      label: 'Bonding capacity (optional)',
      placeholder: 'Such as 150k',
      hint: 'The largest job that a surety will bond you for. Enter 0 if you have none.',
    },
  },
} as const;

type FirmFigure = {
  /** With the figure as typed so far, so that the evidence and the suggestion follow it. */
  situation: Situation;
  /** The field, while it is open. */
  field?: ComponentProps<typeof TextField>;
  /** Opens the field, while it is closed. */
  edit?: () => void;
  /** Remembers what was typed. false when it cannot be read, which the field then says. */
  keep: () => boolean;
};

/** The crew size or bonding capacity that a question asks for on the side. */
export function useFirmFigure(factor: Factor, situation: Situation): FirmFigure {
  const figure = factor === 'crew' || factor === 'bonding' ? FIGURES[factor] : undefined;
  const stored = figure ? situation[figure.key] : null;
  const [open, setOpen] = useState(stored === null);
  const form = useFormik({
    initialValues: {text: figure && stored !== null ? figure.write(stored) : ''},
    validationSchema: figure && object({text: figure.rule}),
    onSubmit: ({text}) => setOpen(text.trim() === ''),
  });
  if (!figure || !open) {
    return {situation, edit: figure && (() => setOpen(true)), keep: () => true};
  }

  const readable = figure.rule.isValidSync(form.values.text);
  const typed = readable ? figure.read(form.values.text) : stored;
  const keep = (): boolean => {
    void form.setFieldTouched('text');
    if (typed !== stored) {
      void setPreference(figure.preference, typed);
    }
    return readable;
  };
  return {
    situation: {...situation, [figure.key]: typed},
    keep,
    field: {
      ...figure.input,
      ...fieldOf(form, 'text'),
      autoCapitalize: 'none',
      autoCorrect: false,
      maxLength: 30,
      returnKeyType: 'done',
      onBlur: keep,
      onSubmitEditing: () => keep() && form.submitForm(),
    },
  };
}
