import { defineMessages } from '@/i18n/define-messages';

export const shortcuts = defineMessages({ en: {}, ko: {}, ja: {} });
