import { defineMessages } from '@/i18n/define-messages';

export const calendar = defineMessages({ en: {}, ko: {}, ja: {} });
