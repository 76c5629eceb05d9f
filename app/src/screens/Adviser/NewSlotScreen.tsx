import {
  MEETING_URL_HINT,
  readMeetingUrl,
  SLOT_MINUTES,
} from '@bidfinder/core/scheduling/scheduling';
import {inZone, MINUTE_MS} from '@bidfinder/core/units/time';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import Link from 'lucide-react-native/icons/link';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {lazy, Suspense, useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {object, string} from 'yup';
import {Announcement} from '../../components/ui/Announcement';
import {Button} from '../../components/ui/Button';
import {Card} from '../../components/ui/Card';
import {ErrorText} from '../../components/ui/ErrorText';
import {fieldOf} from '../../components/ui/fieldOf';
import {IconButton} from '../../components/ui/IconButton';
import {Page} from '../../components/ui/Page';
import {TextField} from '../../components/ui/TextField';
import {TopBar} from '../../components/ui/TopBar';
import {palette} from '../../constants/theme';
import {publishSlot} from '../../features/adviser/adviserApi';
import {messageOf} from '../../features/http/RequestError';
import {callTime} from '../../features/schedule/callWords';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../types/routes';
import {showSuccess} from '../../utils/toasts';

// Loaded on demand: the calendar is large, and contractors never see it.
const StartPicker = lazy(async () => ({
  default: (await import('../../components/Adviser/StartPicker')).StartPicker,
}));

const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const RULES = object({
  meetingUrl: string().test('link', MEETING_URL_HINT, (text = '') => readMeetingUrl(text) !== null),
});

export function NewSlotScreen({navigation}: ScreenProps<'NewSlot'>): ReactElement {
  const {now, zone} = useNow();
  const [startAt, setStartAt] = useState(() =>
    inZone(now, zone).add(1, 'day').hour(10).startOf('hour').valueOf(),
  );
  const publishing = useMutation({mutationFn: publishSlot});

  function moveTo(start: number): void {
    setStartAt(start);
    if (publishing.isError) {
      publishing.reset();
    }
  }
  function onSuccess(): void {
    showSuccess('The slot is published.');
    navigation.goBack();
  }
  const form = useFormik({
    initialValues: {meetingUrl: ''},
    validationSchema: RULES,
    onSubmit: ({meetingUrl}) =>
      publishing.mutate({meetingUrl, startAt: new Date(startAt).toISOString()}, {onSuccess}),
  });

  return (
    <Page
      header={<TopBar title={`New ${SLOT_MINUTES}-minute slot`} />}
      footer={
        <>
          <ErrorText message={publishing.error && messageOf(publishing.error)} />
          <Button label="Publish slot" busy={publishing.isPending} onPress={form.submitForm} />
        </>
      }>
      <TextField
        label="Meeting link"
        icon={Link}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Only the contractor who books this slot sees it."
        {...fieldOf(form, 'meetingUrl')}
      />
      <Card>
        <View style={styles.start}>
          <IconButton
            repeats
            icon={Minus}
            label={`${SLOT_MINUTES} minutes earlier`}
            onPress={() => moveTo(startAt - SLOT_MS)}
          />
          <Announcement kind="smallStrong" style={styles.when}>
            {callTime(startAt, zone)}
          </Announcement>
          <IconButton
            repeats
            icon={Plus}
            label={`${SLOT_MINUTES} minutes later`}
            onPress={() => moveTo(startAt + SLOT_MS)}
          />
        </View>
        <Suspense fallback={<ActivityIndicator aria-label="Loading" color={palette.accent} />}>
          <StartPicker startAt={startAt} zone={zone} onChange={moveTo} />
        </Suspense>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  start: {flexDirection: 'row', alignItems: 'center'},
  when: {flex: 1, textAlign: 'center'},
});
