import { defineMessages } from '@/i18n/define-messages';

export const occurrence = defineMessages({ en: {}, ko: {}, ja: {} });
