import {STEP_COUNT} from '@bidfinder/core/profile/registration';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {NotesField} from '../../../components/Contractor/Registration/NotesField';
import {lookOf} from '../../../components/Contractor/Registration/statusLooks';
import {RenewalCard} from '../../../components/Contractor/Updates/RenewalCard';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {Page} from '../../../components/ui/Page';
import {Pill} from '../../../components/ui/Pill';
import {TextLink} from '../../../components/ui/TextLink';
import {TopBar} from '../../../components/ui/TopBar';
import {Txt} from '../../../components/ui/Txt';
import {saveStatus, useRegistration} from '../../../features/registration/registrationApi';
import {STEP_TIPS} from '../../../features/registration/stepTips';
import type {ScreenProps} from '../../../types/routes';
import {openExternal} from '../../../utils/openExternal';

const TIPS = [
  {part: 'atHand', title: 'Have at hand', icon: FileText, tone: 'blue'},
  {part: 'wait', title: 'How long it takes', icon: Clock, tone: 'green'},
  {part: 'pitfall', title: 'What goes wrong', icon: TriangleAlert, tone: 'amber'},
] as const;

export function RegistrationStepScreen({
  navigation,
  route,
}: ScreenProps<'RegistrationStep'>): ReactElement {
  const {stepNo} = route.params;
  const {steps, loaded} = useRegistration();
  const step = steps[stepNo - 1]!;
  const {first, ...tips} = STEP_TIPS[stepNo - 1]!;
  const {label, tone} = lookOf(step);

  function markDone(): void {
    void saveStatus(step, 'done');
    navigation.goBack();
  }

  return (
    <Page
      header={<TopBar title={`Step ${stepNo} of ${STEP_COUNT}`} />}
      footer={
        <View style={styles.actions}>
          {step.status === 'not_started' ? (
            <Button
              label="Start"
              look="outline"
              onPress={() => saveStatus(step, 'in_progress')}
              style={styles.action}
            />
          ) : (
            <Button
              label="Reset"
              look="outline"
              icon={RotateCcw}
              onPress={() => saveStatus(step, 'not_started')}
              style={styles.action}
            />
          )}
          {step.status !== 'done' && (
            <Button label="Mark done" onPress={markDone} style={styles.action} />
          )}
        </View>
      }>
      <Txt kind="heading" role="heading">
        {step.title}
      </Txt>
      <View aria-live="polite" style={styles.status}>
        <Pill label={label} tone={tone === 'grey' ? 'blue' : tone} />
      </View>
      {first && (
        <View>
          <Banner icon={Info} message={first.message} />
          <TextLink
            label={`Go to step ${first.stepNo}`}
            onPress={() => navigation.push('RegistrationStep', {stepNo: first.stepNo})}
          />
        </View>
      )}
      <Txt kind="small">{tips.summary}</Txt>
      {TIPS.map(({part, ...look}) => (
        <Card key={part} {...look}>
          <Txt kind="small">{tips[part]}</Txt>
        </Card>
      ))}
      <TextLink
        role="link"
        label="Open SAM.gov, where this is free"
        icon={ExternalLink}
        onPress={() => openExternal('https://sam.gov')}
      />
      {stepNo === STEP_COUNT && <RenewalCard />}
      <NotesField step={step} loaded={loaded} />
    </Page>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  action: {flexGrow: 1, minWidth: 130},
});
