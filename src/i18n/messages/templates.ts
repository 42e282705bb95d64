import { defineMessages } from '@/i18n/define-messages';

export const templates = defineMessages({ en: {}, ko: {}, ja: {} });
