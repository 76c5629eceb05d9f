import {Platform} from 'react-native';

declare const process: {env: {BIDFINDER_SERVER_URL?: string; BUGSNAG_API_KEY?: string}};

/** Android's emulator reaches the computer that it runs on at 10.0.2.2. */
const DEVELOPMENT_SERVER = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:4700`;

export const SERVER_URL: string = (process.env.BIDFINDER_SERVER_URL || DEVELOPMENT_SERVER).replace(
  /\/$/,
  '',
);

export const CRASH_REPORT_KEY: string | undefined = process.env.BUGSNAG_API_KEY || undefined;
