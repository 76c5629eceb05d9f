import {CERTIFICATION_WORDS} from '@bidfinder/core/profile/certification-words';
import type {Certification} from '@bidfinder/core/profile/certifications';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CheckRow} from '../../ui/CheckRow';
import {Txt} from '../../ui/Txt';

type Props = {
  /** null until the contractor has said. */
  value: Certification[] | null;
  onChange: (held: Certification[] | null) => void;
};

const CHOICES = Object.keys(CERTIFICATION_WORDS) as Certification[];

export function CertificationPicker({value, onChange}: Props): ReactElement {
  const set = (changed: Certification, checked: boolean): void =>
    onChange(CHOICES.filter(one => (one === changed ? checked : value?.includes(one))));
  return (
    <View role="group" aria-label="Your certifications" style={styles.rows}>
      {CHOICES.map(one => (
        <CheckRow
          key={one}
          label={CERTIFICATION_WORDS[one].name}
          detail={CERTIFICATION_WORDS[one].meaning}
          checked={value?.includes(one) ?? false}
          onChange={checked => set(one, checked)}
        />
      ))}
      <CheckRow
        label="None of these"
        checked={value?.length === 0}
        onChange={none => onChange(none ? [] : null)}
      />
      <Txt kind="caption" ink="muted">
        Being small needs no certificate. State and city certificates do not count.
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({rows: {gap: 8}});
