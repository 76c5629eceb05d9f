import {useEffect} from 'react';
import {setCrashReportUser} from './crashReports';

export function useCrashReportUser(profileId: string | undefined): void {
  useEffect(() => setCrashReportUser(profileId), [profileId]);
}
