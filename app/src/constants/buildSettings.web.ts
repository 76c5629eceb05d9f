export const SERVER_URL: string = window.location.origin;

export const CRASH_REPORT_KEY: string | undefined = undefined;
