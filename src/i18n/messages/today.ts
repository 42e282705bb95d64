import { defineMessages } from '@/i18n/define-messages';

export const today = defineMessages({ en: {}, ko: {}, ja: {} });
