import type {Profile} from '@bidfinder/core/api/profile';
import type {ReactElement} from 'react';
import {useDraft} from '../../hooks/useDraft';
import {Page} from '../ui/Page';
import {TopBar} from '../ui/TopBar';
import {Txt} from '../ui/Txt';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

type Props = {title: string; why: string; onLinked: (profile: Profile) => void};

/** Asks for an address, and then for the code that was mailed to it. */
export function EmailProofPage({title, why, onLinked}: Props): ReactElement {
  // A draft, because the phone may close the app while the user reads their mail.
  const [sentTo, setSentTo] = useDraft('sign-in.sent-to');
  return (
    <Page header={<TopBar title={title} />}>
      {sentTo ? (
        <CodeStep
          email={sentTo}
          onChangeEmail={() => setSentTo('')}
          onLinked={profile => {
            setSentTo('');
            onLinked(profile);
          }}
        />
      ) : (
        <>
          <Txt kind="small">{why}</Txt>
          <EmailStep onSent={setSentTo} />
        </>
      )}
    </Page>
  );
}
