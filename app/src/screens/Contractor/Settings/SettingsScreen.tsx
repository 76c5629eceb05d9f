import {describeHeld} from '@bidfinder/core/profile/certification-words';
import {TRADE_LABELS, tradesOf} from '@bidfinder/core/profile/trades';
import {formatUsd} from '@bidfinder/core/units/money';
import {useNavigation} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {AccountCard} from '../../../components/Account/AccountCard';
import {DeleteData} from '../../../components/Account/DeleteData';
import {ManageLinks} from '../../../components/Contractor/Billing/ManageLinks';
import {PlanCard} from '../../../components/Contractor/Billing/PlanCard';
import {ConsentSetting} from '../../../components/Contractor/Coach/ConsentSetting';
import {DeliveryRow} from '../../../components/Contractor/Updates/DeliveryRow';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';
import {Txt} from '../../../components/ui/Txt';
import {useContractor} from '../../../features/profile/contractor';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const contractor = useContractor();
  const {zip, city, state, crewSize, bondingCapacityUsd, certifications, email} = contractor;
  const trades = tradesOf(contractor).map(trade => TRADE_LABELS[trade]);
  return (
    <Page header={<TabHeader title="Settings" />}>
      <Card title="Your business">
        <ListRow
          icon={HardHat}
          tone="amber"
          label={trades.length > 1 ? 'Trades' : 'Trade'}
          title={trades.join(', ')}
        />
        <ListRow icon={MapPin} label="ZIP code" title={`${zip} · ${city}, ${state}`} />
        <ListRow
          icon={Users}
          tone="green"
          label="Crew size"
          title={crewSize?.toLocaleString('en-US') ?? 'Not set'}
        />
        <ListRow
          icon={ShieldCheck}
          label="Bonding capacity"
          title={bondingCapacityUsd === null ? 'Not set' : formatUsd(bondingCapacityUsd)}
        />
        <ListRow
          icon={BadgeCheck}
          tone="green"
          label="Certifications"
          title={describeHeld(certifications)}
        />
        <Button label="Edit details" onPress={() => navigation.navigate('EditProfile')} />
      </Card>
      <DeliveryRow />
      <PlanCard />
      <ConsentSetting />
      {email !== null && (
        <AccountCard email={email} onChangeEmail={() => navigation.navigate('LinkEmail')} />
      )}
      <Card>
        {email === null && (
          <ListRow
            icon={Mail}
            title="Link an email"
            detail="Keep your data across devices"
            onPress={() => navigation.navigate('LinkEmail')}
          />
        )}
        <ListRow
          icon={Info}
          title="About"
          detail="Data sources, terms and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <DeleteData what="Your profile, saved bids, Scorecards, worksheets, registration notes and Coach threads go from our server and from this device. Calls that you booked are cancelled.">
        <Txt kind="smallStrong">
          This does not cancel a subscription. Cancel that in the App Store or Google Play.
        </Txt>
        <ManageLinks />
      </DeleteData>
    </Page>
  );
}
