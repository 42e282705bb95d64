import { defineMessages } from '@/i18n/define-messages';

export const backup = defineMessages({ en: {}, ko: {}, ja: {} });
