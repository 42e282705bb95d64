import { defineMessages } from '@/i18n/define-messages';

export const routines = defineMessages({ en: {}, ko: {}, ja: {} });
