import { createContext, use } from 'react';

import { createFormatter } from './formatter';

export const FormatterContext = createContext(createFormatter('en', false));

/** Gives the date, time and number formats of the current language and hour cycle. */
export function useFormatter() {
  return use(FormatterContext);
}
