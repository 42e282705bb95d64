import type { ComponentType } from 'react';

import type { LocalDate, WeekStart } from '@/lib/domain/dates';
import type { Language } from '@/lib/domain/settings-schema';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, by `mode`. */
  value: string;
  minDate: LocalDate;
  maxDate: LocalDate;
  language: Language;
  uses24HourClock: boolean;
  weekStart: WeekStart;
  accentColor: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
};

export type DateTimePicker = {
  /**
   * A `dialog` opens itself when mounted and calls `onChange` once, on confirmation. An `inline`
   * picker is a view that calls `onChange` on every change, and needs a sheet around it.
   */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
};
