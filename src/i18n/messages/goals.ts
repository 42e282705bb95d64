import { defineMessages } from '@/i18n/define-messages';

export const goals = defineMessages({ en: {}, ko: {}, ja: {} });
