export function useCrashReports(_consent: boolean): void {}
