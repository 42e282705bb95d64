import { defineMessages } from '@/i18n/define-messages';

export const pause = defineMessages({ en: {}, ko: {}, ja: {} });
