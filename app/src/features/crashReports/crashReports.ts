import Bugsnag, {type Event} from '@bugsnag/react-native';
import {CRASH_REPORT_KEY} from '../../constants/buildSettings';

const DEVICE_FACTS = ['manufacturer', 'model', 'osName', 'osVersion', 'runtimeVersions'];

/** Leaves where the code failed, on what kind of phone, and the profile id. A message could quote anything. */
function keepOnlyTheFault(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
  }
  event.breadcrumbs = [];
  event.context = undefined;
  event.device = Object.fromEntries(
    Object.entries(event.device).filter(([fact]) => DEVICE_FACTS.includes(fact)),
  );
  // Bugsnag attaches a thrown object whole, and has no public way to list what it attached.
  const {_metadata: attached} = event as Event & {_metadata: object};
  Object.keys(attached).forEach(section => event.clearMetadata(section));
}

if (CRASH_REPORT_KEY) {
  Bugsnag.start({onBreadcrumb: () => false, onError: keepOnlyTheFault});
  Bugsnag.setUser();
}

export function setCrashReportUser(profileId: string | undefined): void {
  if (CRASH_REPORT_KEY) {
    Bugsnag.setUser(profileId);
  }
}

export function reportCrash(error: Error): void {
  if (CRASH_REPORT_KEY) {
    Bugsnag.notify(error, event => {
      event.severity = 'error';
    });
  }
}

/** For a failure that the app recovered from. `kind` is sent as it is, so it must be a fixed word. */
export function reportHandledError(kind: string): void {
  if (CRASH_REPORT_KEY) {
    Bugsnag.notify(Object.assign(new Error(), {name: kind}));
  }
}
