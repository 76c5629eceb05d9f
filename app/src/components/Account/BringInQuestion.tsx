import type {ReactElement} from 'react';
import {Announcement} from '../ui/Announcement';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Txt} from '../ui/Txt';

export type BringIn = 'join' | 'switch';

type Props = {
  /** The server's account of the two profiles. */
  situation: string;
  sending: BringIn | null;
  onAnswer: (answer: BringIn) => void;
};

export function BringInQuestion({situation, sending, onAnswer}: Props): ReactElement {
  const choice = (answer: BringIn) => ({
    busy: sending === answer,
    onPress: () => sending ?? onAnswer(answer),
  });
  return (
    <>
      <Announcement kind="subheading" role="heading">
        Bring in what is on this device?
      </Announcement>
      <Txt kind="small">{situation}</Txt>
      <Card title="It is mine">
        <Txt kind="small" ink="muted">
          Everything here, purchases included, is added to your profile. This cannot be undone.
        </Txt>
        <Button label="Yes, bring it in" {...choice('join')} />
      </Card>
      <Card title="It is somebody else's">
        <Txt kind="small" ink="muted">
          It is left as it is, and comes back when you sign out.
        </Txt>
        <Button label="No, leave it" look="outline" {...choice('switch')} />
      </Card>
    </>
  );
}
