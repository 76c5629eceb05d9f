// Bugsnag's library is for phones only, so the browser reports nothing.

export function setCrashReportUser(_profileId: string | undefined): void {}

export function reportCrash(_error: Error): void {}

export function reportHandledError(_kind: string): void {}
