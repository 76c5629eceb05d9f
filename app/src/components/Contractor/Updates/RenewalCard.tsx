import {dayInWords, localDay} from '@bidfinder/core/units/time';
import {registrationEndsOn} from '@bidfinder/core/updates/timing';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {lazy, useState, type ReactElement} from 'react';
import {useContractor} from '../../../features/profile/contractor';
import {setPreference} from '../../../features/profile/profileApi';
import {useNow} from '../../../hooks/useNow';
import {Announcement} from '../../ui/Announcement';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {LazySheet} from '../../ui/LazySheet';
import {TextLink} from '../../ui/TextLink';

const DayPicker = lazy(async () => ({default: (await import('../../ui/DayPicker')).DayPicker}));

const inFull = (day: string): string => dayInWords(day, 'MMM D, YYYY');

function describeYear(activeOn: string | null, today: string): string {
  if (!activeOn) {
    return 'A registration lasts a year. Give the day that SAM.gov shows as its activation date, and you get an update 60 and 30 days before it ends.';
  }
  const endsOn = registrationEndsOn(activeOn);
  return endsOn < today
    ? `By the day that you gave, it ended on ${inFull(endsOn)}. Once you have renewed it, give the new day.`
    : `Active since ${inFull(activeOn)}, so renew it by ${inFull(endsOn)}. You get an update 60 and 30 days before. SAM.gov has the exact end.`;
}

/** For the last registration step. */
export function RenewalCard(): ReactElement {
  const {samActiveOn} = useContractor();
  const {now, zone} = useNow();
  const today = localDay(now, zone);
  const [picking, setPicking] = useState(false);

  function choose(day: string | null): void {
    setPicking(false);
    void setPreference('samActiveOn', day);
  }

  return (
    <Card title="Renew in time" icon={RefreshCw} tone="amber">
      <Announcement kind="small">{describeYear(samActiveOn, today)}</Announcement>
      <Button
        look="outline"
        label={samActiveOn ? 'Change the day' : 'Set the day it became active'}
        onPress={() => setPicking(true)}
      />
      {!!samActiveOn && <TextLink label="Remove the reminder" onPress={() => choose(null)} />}
      {picking && (
        <LazySheet title="Active since" onClose={() => setPicking(false)}>
          <DayPicker day={samActiveOn ?? today} latest={today} zone={zone} onPick={choose} />
        </LazySheet>
      )}
    </Card>
  );
}
