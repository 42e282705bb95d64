import { defineMessages } from '@/i18n/define-messages';

export const stats = defineMessages({ en: {}, ko: {}, ja: {} });
