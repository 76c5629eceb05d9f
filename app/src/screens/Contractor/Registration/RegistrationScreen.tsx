import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {lookOf} from '../../../components/Contractor/Registration/statusLooks';
import {StepsDoneBar} from '../../../components/Contractor/Registration/StepsDoneBar';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ListRow} from '../../../components/ui/ListRow';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';
import {Txt} from '../../../components/ui/Txt';
import {useRegistration} from '../../../features/registration/registrationApi';
import {openExternal} from '../../../utils/openExternal';

export function RegistrationScreen(): ReactElement {
  const navigation = useNavigation();
  const {steps, progress, loaded, query} = useRegistration();
  const {nextStepNo} = progress;
  const open = (stepNo: number) => navigation.navigate('RegistrationStep', {stepNo});

  return (
    <Page
      header={
        <TabHeader title="Register in SAM">
          <StepsDoneBar progress={progress} />
        </TabHeader>
      }
      footer={
        nextStepNo !== null && (
          <Button
            label="Continue"
            iconAfter={ArrowRight}
            busy={query.isLoading}
            onPress={() => open(nextStepNo)}
          />
        )
      }>
      {query.isError && (
        <Banner
          icon={CloudOff}
          message={
            loaded
              ? 'Offline. This is the progress kept on this device, and your changes are sent later.'
              : 'Your progress has not loaded on this device yet. What you enter now is added to it later.'
          }
          action={{label: 'Retry', onPress: query.refetch}}
        />
      )}
      {nextStepNo === null && (
        <Card title="SAM must still show Active" icon={TriangleAlert} tone="amber">
          <Txt kind="small">
            This list is your own record, and the app cannot see your registration. Before you bid,
            check on SAM.gov that it is Active, and when it expires.
          </Txt>
          <Button
            label="Check on SAM.gov"
            iconAfter={ExternalLink}
            onPress={() => openExternal('https://sam.gov')}
          />
        </Card>
      )}
      <Card>
        {steps.map(step => {
          const {stepNo, title} = step;
          const {label, ...look} = lookOf(step);
          return (
            <ListRow
              key={stepNo}
              label={`Step ${stepNo} · ${label}`}
              title={title}
              onPress={() => open(stepNo)}
              {...look}
            />
          );
        })}
      </Card>
      <Txt kind="caption" ink="muted">
        You need it to win federal work. Registering and renewing are free. You do it yourself on
        SAM.gov: this app is not the government and submits nothing for you.
      </Txt>
    </Page>
  );
}
