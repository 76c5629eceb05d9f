import {
  canCancel,
  CANCEL_NOTICE_HOURS,
  MAX_NAME_LENGTH,
  MAX_TOPIC_LENGTH,
  NAME_HINT,
  SLOT_MINUTES,
} from '@bidfinder/core/scheduling/scheduling';
import {useMutation} from '@tanstack/react-query';
import {useFormik} from 'formik';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {object, string} from 'yup';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ErrorText} from '../../../components/ui/ErrorText';
import {fieldOf} from '../../../components/ui/fieldOf';
import {ListRow} from '../../../components/ui/ListRow';
import {Page} from '../../../components/ui/Page';
import {TextField} from '../../../components/ui/TextField';
import {TopBar} from '../../../components/ui/TopBar';
import {Txt} from '../../../components/ui/Txt';
import {messageOf, statusOf} from '../../../features/http/RequestError';
import {callTime} from '../../../features/schedule/callWords';
import {bookTime} from '../../../features/schedule/scheduleApi';
import {useDraft} from '../../../hooks/useDraft';
import {useNow} from '../../../hooks/useNow';
import type {ScreenProps} from '../../../types/routes';
import {showFailure} from '../../../utils/toasts';

const atMost = (length: number) => string().max(length, `Use at most ${length} characters`);
const RULES = object({
  contactName: atMost(MAX_NAME_LENGTH).matches(/\S/, NAME_HINT).required(NAME_HINT),
  topic: atMost(MAX_TOPIC_LENGTH),
});

export function BookSlotScreen({navigation, route}: ScreenProps<'BookSlot'>): ReactElement {
  const {slotId, startAt} = route.params;
  const {now, zone} = useNow();
  const [contactName, keepName] = useDraft('booking.name');
  const [topic, keepTopic] = useDraft('booking.topic');
  const booking = useMutation({mutationFn: bookTime, onSuccess: () => keepTopic('')});

  function onError(error: Error): void {
    if (statusOf(error) === 402) {
      navigation.navigate('Paywall', {reason: 'bookings'});
    } else if (statusOf(error) === 409) {
      showFailure(messageOf(error));
      navigation.goBack();
    }
  }
  const form = useFormik({
    initialValues: {contactName, topic},
    validationSchema: RULES,
    onSubmit: values =>
      booking.mutate(
        {slotId, startAt, ...values},
        {onError, onSuccess: ({id}) => navigation.replace('Booking', {bookingId: id})},
      ),
  });
  function draftField(name: 'contactName' | 'topic', keep: (text: string) => void) {
    const field = fieldOf(form, name);
    return {
      ...field,
      onChangeText(text: string) {
        field.onChangeText(text);
        keep(text);
      },
    };
  }

  return (
    <Page
      header={<TopBar title="Book a call" />}
      footer={
        <>
          {/* The paywall explains a 402, and after a purchase it would no longer be true. */}
          <ErrorText
            message={
              booking.error &&
              statusOf(booking.error) !== 402 &&
              statusOf(booking.error) !== 409 &&
              messageOf(booking.error)
            }
          />
          <Button label="Confirm booking" busy={booking.isPending} onPress={form.submitForm} />
        </>
      }>
      <Card>
        <ListRow
          icon={Video}
          title={callTime(startAt, zone)}
          detail={`${SLOT_MINUTES}-minute video call`}
        />
      </Card>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...draftField('contactName', keepName)}
      />
      <TextField
        label="Topic (optional)"
        multiline
        {...draftField('topic', keepTopic)}
        style={styles.topic}
      />
      <Txt kind="caption" ink="muted">
        The adviser sees these, with your trade, ZIP and registration progress.{' '}
        {canCancel(startAt, now)
          ? `You can cancel up to ${CANCEL_NOTICE_HOURS} hours before.`
          : `This call starts within ${CANCEL_NOTICE_HOURS} hours, so you won't be able to cancel it.`}
      </Txt>
    </Page>
  );
}

const styles = StyleSheet.create({topic: {minHeight: 80, textAlignVertical: 'top'}});
