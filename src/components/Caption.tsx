import { Fragment } from 'react';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type CaptionPart = {
  text: string;
  icon?: IconName;
  color?: ColorName;
  /** A goal's accent colour. It also makes the part bold. */
  tint?: string;
};

type CaptionProps = { parts: (CaptionPart | undefined | false)[]; numberOfLines?: number };

/** A row's second line: short facts, each with an optional icon, joined by " · ". */
export function Caption({ parts, numberOfLines = 3 }: CaptionProps) {
  const visibleParts = parts.filter((part) => part !== undefined && part !== false);
  if (visibleParts.length === 0) return null;

  return (
    <Text variant="caption" color="onSurfaceVariant" numberOfLines={numberOfLines}>
      {visibleParts.map(({ text, icon, color, tint }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {icon && (
            <Icon name={icon} size="caption" color={color ?? 'onSurfaceVariant'} tint={tint} />
          )}
          {icon && '\u00A0'}
          {color || tint ? (
            <Text
              variant={tint ? 'captionStrong' : 'caption'}
              color={color}
              tint={tint}
              isTabular={!!tint}
            >
              {text}
            </Text>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </Text>
  );
}
