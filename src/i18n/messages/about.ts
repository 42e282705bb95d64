import { defineMessages } from '@/i18n/define-messages';

export const about = defineMessages({ en: {}, ko: {}, ja: {} });
