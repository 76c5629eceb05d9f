import {numberSetting, StartupError, textSetting, urlSetting, type Settings} from '../settings';

const EXTRACT_URL =
  'https://s3.amazonaws.com/falextracts/Contract%20Opportunities/datagov/ContractOpportunitiesFullCSV.csv';
const API_URL = 'https://api.sam.gov/opportunities/v2/search';
const LONGEST_WAIT_SECONDS = 86_400;

export type ApiSettings = {url: string; key: string; dailyCalls: number; timeoutMs: number};

export type SamSettings = {
  extractUrl: string;
  dataDir: string;
  refreshMs: number;
  timeoutMs: number;
  api: ApiSettings | null;
};

export function readSamSettings({env, dataDir}: Settings): SamSettings {
  function waitMs(name: string, fallbackSeconds: number): number {
    const seconds = numberSetting(env, name, fallbackSeconds);
    if (seconds < 1 || seconds > LONGEST_WAIT_SECONDS) {
      throw new StartupError(`${name} must be from 1 to ${LONGEST_WAIT_SECONDS}.`);
    }
    return seconds * 1000;
  }

  const key = textSetting(env, 'SAM_API_KEY');
  const timeoutMs = waitMs('SAM_TIMEOUT_SECONDS', 60);
  const url = urlSetting(env, 'SAM_API_URL') ?? API_URL;
  const dailyCalls = numberSetting(env, 'SAM_API_DAILY_CALLS', 10);
  return {
    extractUrl: urlSetting(env, 'SAM_EXTRACT_URL') ?? EXTRACT_URL,
    dataDir,
    refreshMs: waitMs('SAM_REFRESH_SECONDS', 3600),
    timeoutMs,
    api: key && dailyCalls > 0 ? {url, key, dailyCalls, timeoutMs} : null,
  };
}
