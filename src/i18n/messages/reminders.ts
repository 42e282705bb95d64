import { defineMessages } from '@/i18n/define-messages';

export const reminders = defineMessages({ en: {}, ko: {}, ja: {} });
