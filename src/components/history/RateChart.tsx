import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnimatedValue } from '@/components/use-animated-value';
import { useTextTools } from '@/components/use-text-tools';
import type { TextTools } from '@/i18n/describe-schedule';
import { describeTotals } from '@/i18n/describe-totals';
import type { Totals } from '@/lib/domain/occurrences';
import { getCompletionPercent } from '@/lib/domain/statistics';
import { SPACE, useTheme } from '@/theme';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_HEIGHT = 104;
const AXIS_LABEL_WIDTH = 44;

/** The first layout that has room for the bars applies. Each fits a 320 dp screen. */
const LAYOUTS = [
  { maxBarCount: 4, barWidth: 52, cornerRadius: 10, showsValues: true },
  { maxBarCount: 7, barWidth: 26, cornerRadius: 8, showsValues: true },
  { maxBarCount: 12, barWidth: 15, cornerRadius: 5, showsValues: false },
];
const DENSE_LAYOUT = { barWidth: 6, cornerRadius: 3, showsValues: false };

export type RateBar = {
  /** What a screen reader calls the bar. */
  name: string;
  axisLabel?: string;
  /** Replaces `axisLabel`. */
  axisIcon?: IconName;
  totals: Totals;
  color?: string;
  isCurrent?: boolean;
  /** A future bar is an empty track without a value. */
  isFuture?: boolean;
};

/** Returns "Monday, 86% · 6 of 7 done". */
export function describeBar(bar: RateBar, tools: TextTools): string {
  return `${bar.name}, ${describeTotals(bar.totals, tools)}`;
}

type RateChartProps = { bars: RateBar[]; highlightedIndex?: number };

/** Completion rates from 0 to 100%, as vertical bars. */
export function RateChart({ bars, highlightedIndex }: RateChartProps) {
  const tools = useTextTools();
  const layout = LAYOUTS.find(({ maxBarCount }) => bars.length <= maxBarCount) ?? DENSE_LAYOUT;

  return (
    <View style={styles.chart}>
      {bars.map((bar, index) => (
        // The index is the key, so that a bar animates to the next period's value.
        <View
          key={index}
          accessible
          role="img"
          aria-label={describeBar(bar, tools)}
          style={[styles.column, index !== (highlightedIndex ?? index) && styles.dimmed]}
        >
          <BarColumn bar={bar} layout={layout} />
        </View>
      ))}
    </View>
  );
}

function BarColumn({ bar, layout }: { bar: RateBar; layout: typeof DENSE_LAYOUT }) {
  const { t } = useTextTools();
  const { palette } = useTheme();
  const { color = palette.primary } = bar;
  const percent = getCompletionPercent(bar.totals);
  const height = useAnimatedValue(((percent ?? 0) / 100) * BAR_HEIGHT);
  const animatedProps = useAnimatedProps(() => ({
    y: BAR_HEIGHT - height.get(),
    height: height.get(),
  }));
  const shape = { width: layout.barWidth, rx: layout.cornerRadius };

  return (
    <>
      {layout.showsValues && (
        <Text
          variant="labelStrong"
          color={percent === undefined ? 'onSurfaceVariant' : 'onSurface'}
          scale="fixed"
          style={bar.isFuture && styles.hidden}
        >
          {percent ?? t('stats.noRate')}
        </Text>
      )}
      <Svg width={layout.barWidth} height={BAR_HEIGHT}>
        <Rect
          {...shape}
          height={BAR_HEIGHT}
          fill={palette.surfaceVariant}
          fillOpacity={percent === undefined ? 0.5 : 1}
        />
        <AnimatedRect {...shape} fill={color} animatedProps={animatedProps} />
      </Svg>
      <View style={styles.axisLabel}>
        {bar.axisIcon ? (
          <Icon name={bar.axisIcon} size="small" tint={color} />
        ) : (
          <Text
            variant={bar.isCurrent ? 'labelStrong' : 'label'}
            color={bar.isCurrent ? 'primary' : 'onSurfaceVariant'}
            scale="fixed"
          >
            {bar.axisLabel}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACE.xs },
  dimmed: { opacity: 0.4 },
  hidden: { opacity: 0 },
  // A label can be wider than its column.
  axisLabel: { width: AXIS_LABEL_WIDTH, alignItems: 'center' },
});
