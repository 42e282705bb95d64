import { useState } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import { describeBar, RateChart, type RateBar } from '@/components/history/RateChart';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { formatRate } from '@/i18n/describe-totals';
import { CORNER, createThemedStyles, SPACE } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

export type PressableBar = RateBar & { onPress: () => void };

/**
 * A bar can be 9 dp wide, so the whole chart is one control. A finger names the bar under it, can
 * slide to another, and opens it on release. A screen reader steps through the bars.
 */
export function PressableRateChart({ bars }: { bars: PressableBar[] }) {
  const tools = useTextTools();
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [pressedBarIndex, setPressedBarIndex] = useState<number>();
  const [steppedIndex, setSteppedIndex] = useState(0);

  const lastIndex = bars.findLastIndex((bar) => !bar.isFuture);
  const spokenIndex = Math.min(steppedIndex, lastIndex);
  const spokenBar = bars[spokenIndex];
  const pressedBar = bars[pressedBarIndex ?? -1];

  /** Returns undefined outside the chart and over a future bar. */
  function findTouchedIndex({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const index = Math.floor((locationX / size.width) * bars.length);
    const isInside = index >= 0 && index <= lastIndex && locationY >= 0 && locationY <= size.height;
    return isInside ? index : undefined;
  }

  function trackTouch(event: GestureResponderEvent) {
    setPressedBarIndex(findTouchedIndex(event));
  }

  function openTouchedBar(event: GestureResponderEvent) {
    setPressedBarIndex(undefined);
    bars[findTouchedIndex(event) ?? -1]?.onPress();
  }

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'increment') setSteppedIndex(Math.min(spokenIndex + 1, lastIndex));
    if (actionName === 'decrement') setSteppedIndex(Math.max(spokenIndex - 1, 0));
    if (actionName === 'activate') spokenBar?.onPress();
  }

  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={tools.t('stats.chart')}
      aria-valuetext={spokenBar && describeBar(spokenBar, tools)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={runAccessibilityAction}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={trackTouch}
      onResponderMove={trackTouch}
      onResponderRelease={openTouchedBar}
      onResponderTerminate={() => setPressedBarIndex(undefined)}
    >
      <View aria-hidden style={styles.content}>
        <RateChart bars={bars} highlightedIndex={pressedBarIndex} />
        {pressedBar && (
          <View style={styles.tooltip}>
            <Text variant="captionStrong" color="onInverseSurface" scale="fixed" numberOfLines={1}>
              {`${pressedBar.name} · ${formatRate(pressedBar.totals, tools.t)}`}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // A touch location is relative to the view that it hits, which must be the whole chart.
  content: { pointerEvents: 'none' },
  tooltip: {
    position: 'absolute',
    top: -28,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
    backgroundColor: palette.inverseSurface,
  },
}));
