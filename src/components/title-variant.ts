import type { TextVariant } from '@/theme';

const MAX_LARGE_TITLE_LENGTH = 20;

/** A long title is set in smaller type, so that it does not fill the screen. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'display';
}
