import { defineMessages } from '@/i18n/define-messages';

export const settings = defineMessages({ en: {}, ko: {}, ja: {} });
