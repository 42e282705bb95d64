import { defineMessages } from '@/i18n/define-messages';

export const loop = defineMessages({ en: {}, ko: {}, ja: {} });
