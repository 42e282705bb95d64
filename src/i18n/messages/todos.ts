import { defineMessages } from '@/i18n/define-messages';

export const todos = defineMessages({ en: {}, ko: {}, ja: {} });
