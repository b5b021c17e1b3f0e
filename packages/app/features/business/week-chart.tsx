import { formatDay, formatFigure } from "@dish/app/utils/format";
import type { StatisticsWeek } from "@dish/domain/business/endpoints";
import { Text } from "@dish/ui/src/elements/text";
import { useColors } from "@dish/ui/src/theme/use-colors";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Rect } from "react-native-svg";

const HEIGHT = 104;
/** Half a label's line, so that each label is level with its rule. */
const MARGIN = 8;
const CROWDED_WEEKS = 20;

const heightOf = (value: number, low: number, high: number) =>
  HEIGHT - MARGIN - ((value - low) / (high - low)) * (HEIGHT - 2 * MARGIN);

interface PlotProps {
  title: string;
  low: number;
  high: number;
  children: ReactNode;
}

function Plot({ title, low, high, children }: PlotProps) {
  const { border } = useColors();
  const ticks = [high, (low + high) / 2, low];
  return (
    <View className="gap-1">
      <Text variant="muted">{title}</Text>
      <View className="flex-row">
        <View className="w-8 justify-between">
          {ticks.map((tick) => (
            <Text key={tick} variant="caption">
              {formatFigure(tick)}
            </Text>
          ))}
        </View>
        <View className="flex-1">
          <Svg width="100%" height={HEIGHT}>
            {ticks
              .map((tick) => heightOf(tick, low, high))
              .map((y) => (
                <Line key={y} x1="0%" x2="100%" y1={y} y2={y} stroke={border} />
              ))}
            {children}
          </Svg>
        </View>
      </View>
    </View>
  );
}

/** The same figures follow as text, which is what screen readers get. */
export function WeekChart({ weeks }: { weeks: StatisticsWeek[] }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const across = (slots: number) => `${(slots / weeks.length) * 100}%`;
  // Even, so that the middle rule is a whole number.
  const most = 2 * Math.ceil(Math.max(1, ...weeks.map(({ reviewCount }) => reviewCount)) / 2);
  const means = weeks.flatMap(({ startsOn, avgRating }, index) =>
    avgRating === null ? [] : { startsOn, x: across(index + 0.5), y: heightOf(avgRating, 1, 5) },
  );

  return (
    <View accessible role="img" aria-label={t`Chart of this dish, week by week`} className="gap-2">
      <Plot title={t`Mean rating each week`} low={1} high={5}>
        {means.map(({ startsOn, x, y }, index) => {
          const previous = means[index - 1];
          return (
            <G key={startsOn}>
              {previous && (
                <Line
                  x1={previous.x}
                  y1={previous.y}
                  x2={x}
                  y2={y}
                  stroke={colors.star}
                  strokeWidth={2}
                />
              )}
              <Circle cx={x} cy={y} r={weeks.length > CROWDED_WEEKS ? 2.5 : 4} fill={colors.star} />
            </G>
          );
        })}
      </Plot>
      <Plot title={t`Reviews each week`} low={0} high={most}>
        {weeks.map(({ startsOn, reviewCount }, index) => {
          const top = heightOf(reviewCount, 0, most);
          return (
            <Rect
              key={startsOn}
              x={across(index + 0.15)}
              y={top}
              width={across(0.7)}
              height={HEIGHT - MARGIN - top}
              rx={2}
              fill={colors.primary}
            />
          );
        })}
      </Plot>
      <View className="-mt-2 ml-8 flex-row gap-3 justify-between">
        <Text variant="caption" className="shrink">
          {weeks[0] && formatDay(weeks[0].startsOn)}
        </Text>
        <Text variant="caption" className="shrink text-right">{t`This week`}</Text>
      </View>
    </View>
  );
}
