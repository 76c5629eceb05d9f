export function useCrashReportUser(_profileId: string | undefined): void {}
