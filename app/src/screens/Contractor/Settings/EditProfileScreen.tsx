import type {ProfileChange} from '@bidfinder/core/api/profile';
import {readZip} from '@bidfinder/core/places/zip';
import type {Trade} from '@bidfinder/core/profile/trades';
import {formatUsd, readUsd} from '@bidfinder/core/units/money';
import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {useEffect, useState, type ReactElement} from 'react';
import {object} from 'yup';
import {TradePicker} from '../../../components/Setup/TradePicker';
import {ZipField} from '../../../components/Setup/ZipField';
import {Button} from '../../../components/ui/Button';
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

type Typed = Record<keyof typeof profileFields, string>;
type Details = Required<Pick<ProfileChange, 'trade' | 'zip' | 'crewSize' | 'bondingCapacityUsd'>>;

const RULES = object(profileFields);

const asTyped = ({trade, zip, crewSize, bondingCapacityUsd}: Contractor): Typed => ({
  trade,
  zip,
  crewSize: String(crewSize ?? ''),
  bondingCapacity: bondingCapacityUsd === null ? '' : formatUsd(bondingCapacityUsd),
});

const readDetails = (typed: Typed): Details => ({
  trade: typed.trade as Trade,
  zip: readZip(typed.zip)!,
  crewSize: readCrewSize(typed.crewSize),
  bondingCapacityUsd: readUsd(typed.bondingCapacity),
});

/** Sends only what changed. A trade or ZIP needs a connection, and the two figures do not. */
async function saveChanges(before: Details, after: Details): Promise<void> {
  if (after.trade !== before.trade || after.zip !== before.zip) {
    await changeProfile({trade: after.trade, zip: after.zip});
  }
  for (const field of ['crewSize', 'bondingCapacityUsd'] as const) {
    if (after[field] !== before[field]) {
      await setPreference(field, after[field]);
    }
  }
}

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>): ReactElement {
  const [atFirst] = useState(asTyped(useContractor()));
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const saving = useMutation({
    mutationFn: (typed: Typed) => saveChanges(readDetails(atFirst), readDetails(typed)),
  });
  const form = useFormik({
    initialValues: atFirst,
    validationSchema: RULES,
    onSubmit: typed => saving.mutate(typed),
  });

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
      <Txt kind="smallStrong">Your trade</Txt>
      <TradePicker
        value={form.values.trade}
        onChange={trade => form.setFieldValue('trade', trade)}
      />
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
