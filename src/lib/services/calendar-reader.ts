export type CalendarReader = { isSupported: boolean };
