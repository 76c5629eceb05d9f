import type {ProfileChange} from '@bidfinder/core/api/profile';
import {readZip} from '@bidfinder/core/places/zip';
import type {Certification} from '@bidfinder/core/profile/certifications';
import {MAX_TRADES} from '@bidfinder/core/profile/limits';
import {tradesOf, type Trade} from '@bidfinder/core/profile/trades';
import {formatUsd, readUsd} from '@bidfinder/core/units/money';
import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {object} from 'yup';
import {CertificationPicker} from '../../../components/Contractor/Certifications/CertificationPicker';
import {TradePicker} from '../../../components/Setup/TradePicker';
import {ZipField} from '../../../components/Setup/ZipField';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ConfirmDialog} from '../../../components/ui/ConfirmDialog';
import {ErrorText} from '../../../components/ui/ErrorText';
import {fieldOf} from '../../../components/ui/fieldOf';
import {Page} from '../../../components/ui/Page';
import {TextField} from '../../../components/ui/TextField';
import {TopBar} from '../../../components/ui/TopBar';
import {Txt} from '../../../components/ui/Txt';
import {messageOf} from '../../../features/http/RequestError';
import {useContractor, type Contractor} from '../../../features/profile/contractor';
import {changeProfile, setPreference} from '../../../features/profile/profileApi';
import {profileFields, readCrewSize} from '../../../features/profile/profileFields';
import type {ScreenProps} from '../../../types/routes';
import {showSuccess} from '../../../utils/toasts';

type Choices = {trades: Trade[]; certifications: Certification[] | null};
type Typed = Choices & Record<'zip' | 'crewSize' | 'bondingCapacity', string>;
type Details = Choices & Required<Pick<ProfileChange, 'zip' | 'crewSize' | 'bondingCapacityUsd'>>;

const RULES = object(profileFields).omit(['trade']);

const asTyped = (contractor: Contractor): Typed => ({
  trades: [...tradesOf(contractor)],
  certifications: contractor.certifications ?? null,
  zip: contractor.zip,
  crewSize: String(contractor.crewSize ?? ''),
  bondingCapacity:
    contractor.bondingCapacityUsd === null ? '' : formatUsd(contractor.bondingCapacityUsd),
});

const readDetails = ({trades, certifications, ...typed}: Typed): Details => ({
  trades,
  certifications,
  zip: readZip(typed.zip)!,
  crewSize: readCrewSize(typed.crewSize),
  bondingCapacityUsd: readUsd(typed.bondingCapacity),
});

/**
 * Sends only what changed, and what an earlier try `sent`: its reply may be all that was lost.
 * Trades and the ZIP need a connection, and the rest does not.
 */
async function saveChanges(before: Details, after: Details, sent: Set<string>): Promise<void> {
  const changed = (field: keyof Details): boolean =>
    sent.has(field) || String(after[field]) !== String(before[field]);
  const online = (['trades', 'zip'] as const).filter(changed);
  if (online.length > 0) {
    online.forEach(field => sent.add(field));
    await changeProfile(Object.fromEntries(online.map(field => [field, after[field]])));
  }
  for (const field of ['crewSize', 'bondingCapacityUsd', 'certifications'] as const) {
    if (changed(field)) {
      await setPreference(field, after[field]);
    }
  }
}

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>): ReactElement {
  const [atFirst] = useState(asTyped(useContractor()));
  const [sent] = useState(new Set<string>());
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const saving = useMutation({
    mutationFn: (typed: Typed) => saveChanges(readDetails(atFirst), readDetails(typed), sent),
  });
  const form = useFormik({
    initialValues: atFirst,
    validationSchema: RULES,
    onSubmit: typed => saving.mutate(typed),
  });

  const {trades, certifications} = form.values;
  const toggleTrade = (trade: Trade): unknown =>
    form.setFieldValue(
      'trades',
      trades.includes(trade) ? trades.filter(other => other !== trade) : [...trades, trade],
    );

  usePreventRemove(form.dirty && !saving.isSuccess, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (saving.isSuccess) {
      showSuccess('Your details are saved.');
      navigation.goBack();
    }
  }, [saving.isSuccess, navigation]);

  return (
    <Page
      header={<TopBar title="Your business" />}
      footer={
        <>
          <ErrorText message={saving.error && messageOf(saving.error)} />
          <Button label="Save" busy={saving.isPending} onPress={form.submitForm} />
        </>
      }>
      <View>
        <Txt kind="smallStrong">Your trades</Txt>
        <Txt kind="caption" ink="muted">
          {`Pick up to ${MAX_TRADES}. Their jobs show in one list.`}
        </Txt>
      </View>
      <TradePicker several chosen={trades} onPress={toggleTrade} />
      <ErrorText message={form.errors.trades as string | undefined} />
      <ZipField {...fieldOf(form, 'zip')} />
      <TextField
        label="Crew size (optional)"
        inputMode="numeric"
        hint="The people you can put on a job, you included."
        {...fieldOf(form, 'crewSize')}
      />
      <TextField
        label="Bonding capacity (optional)"
        autoCapitalize="none"
        autoCorrect={false}
        hint="The largest single job that your surety will bond, such as 150k."
        {...fieldOf(form, 'bondingCapacity')}
      />
      <Card title="Your certifications (optional)">
        <CertificationPicker
          value={certifications}
          onChange={held => form.setFieldValue('certifications', held)}
        />
      </Card>
      <ConfirmDialog
        visible={leaving !== null}
        title="Leave without saving?"
        message="Your changes will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={() => leaving && navigation.dispatch(leaving)}
        onCancel={() => setLeaving(null)}
      />
    </Page>
  );
}
