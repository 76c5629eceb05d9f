import {readEnv, textSetting, urlSetting, wholeSetting} from '../runtime/env';
import {type Settings} from '../runtime/settings';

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
  const given = readEnv(env, {
    SAM_EXTRACT_URL: urlSetting(),
    SAM_API_URL: urlSetting(),
    SAM_API_KEY: textSetting,
    SAM_API_DAILY_CALLS: wholeSetting(10),
    SAM_TIMEOUT_SECONDS: wholeSetting(60, 1, LONGEST_WAIT_SECONDS),
    SAM_REFRESH_SECONDS: wholeSetting(3600, 1, LONGEST_WAIT_SECONDS),
  });
  const {SAM_API_URL: url = API_URL, SAM_API_KEY: key, SAM_API_DAILY_CALLS: dailyCalls} = given;
  const timeoutMs = given.SAM_TIMEOUT_SECONDS * 1000;
  return {
    extractUrl: given.SAM_EXTRACT_URL ?? EXTRACT_URL,
    dataDir,
    refreshMs: given.SAM_REFRESH_SECONDS * 1000,
    timeoutMs,
    api: key && dailyCalls > 0 ? {url, key, dailyCalls, timeoutMs} : null,
  };
}
