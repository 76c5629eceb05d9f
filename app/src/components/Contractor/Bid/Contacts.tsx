import type {BidDetail} from '@bidfinder/core/api/documents';
import {formatPhone, mailLink, phoneLink} from '@bidfinder/core/bids/contact-links';
import type {LucideIcon} from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {openExternal} from '../../../utils/openExternal';
import {Card} from '../../ui/Card';
import {TextLink} from '../../ui/TextLink';
import {Txt} from '../../ui/Txt';

type Props = {detail: BidDetail};
type WayProps = {text: string; url: string | null; verb: string; icon: LucideIcon};

function Way({text, url, verb, icon}: WayProps): ReactElement {
  return url ? (
    <TextLink
      icon={icon}
      label={text}
      aria-label={`${verb} ${text}`}
      onPress={() => openExternal(url)}
    />
  ) : (
    <Txt kind="small" selectable>
      {text}
    </Txt>
  );
}

export function Contacts({detail}: Props): ReactElement {
  const subject = [detail.solicitationNumber, detail.title].filter(Boolean).join(': ');
  return (
    <Card title="Contracting officer" icon={UserRound}>
      {detail.contacts.map(({name, title, email, phone}, index) => (
        <View key={index}>
          {!!name && <Txt kind="smallStrong">{name}</Txt>}
          {!!title && (
            <Txt kind="caption" ink="muted">
              {title}
            </Txt>
          )}
          {!!email && <Way icon={Mail} verb="Email" text={email} url={mailLink(email, subject)} />}
          {!!phone && (
            <Way icon={Phone} verb="Call" text={formatPhone(phone)} url={phoneLink(phone)} />
          )}
        </View>
      ))}
      <Txt kind="caption" ink="muted">
        {detail.contacts.length > 0
          ? 'Put questions in writing. Spoken answers do not bind the agency.'
          : 'The notice names no contact. Look in the solicitation.'}
      </Txt>
    </Card>
  );
}
