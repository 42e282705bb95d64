import { defineMessages } from '@/i18n/define-messages';

export const csv = defineMessages({ en: {}, ko: {}, ja: {} });
