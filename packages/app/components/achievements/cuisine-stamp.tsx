import { cuisineName } from "@dish/app/components/cuisines/names";
import { formatInstant } from "@dish/app/utils/format";
import type { Stamp } from "@dish/domain/achievements/endpoints";
import { stampedCuisines } from "@dish/domain/achievements/stamps";
import { Text } from "@dish/ui/src/elements/text";
import { tones } from "@dish/ui/src/theme/tones";
import { useColors } from "@dish/ui/src/theme/use-colors";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { frames, stampDesigns } from "./stamp-designs";

const SIZE = 104;
const TILTS = [-5, 3, -2, 5, -4, 2, 4];
const DAY = { day: "numeric", month: "short", year: "numeric", timeZone: "UTC" } as const;

function Lettering(props: { text: string; className: string; size: number }) {
  const { text, className, size } = props;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className={mergeClasses("text-center font-bold", className)}
      style={{ fontSize: size, lineHeight: size * 1.4 }}
    >
      {text}
    </Text>
  );
}

/** An earned stamp opens one's dishes of its cuisine, and any other that cuisine on the map. */
export function CuisineStamp({ stamp }: { stamp: Stamp }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { cuisine, earnedOn, dishCount, pending } = stamp;
  const { motif: Motif, frame, ink } = stampDesigns[cuisine];
  const scale = useIsLargeText() ? 1.4 : 1;
  const [size, motifSize] = [SIZE * scale, 28 * scale];
  const [color, text] = earnedOn
    ? [colors[ink], tones[ink].text]
    : [colors["muted-foreground"], "text-muted-foreground"];
  const name = cuisineName(cuisine);
  const day = earnedOn && formatInstant(`${earnedOn}T12:00:00Z`, DAY);
  const dishes = plural(dishCount, { one: "# dish", other: "# dishes" });
  const caption = day ? dishes : pending > 0 ? t`Being checked` : t`See the map`;
  const tilt = day ? TILTS[stampedCuisines.indexOf(cuisine) % TILTS.length] : 0;
  return (
    <Pressable
      role="link"
      aria-label={[name, day, caption].filter(Boolean).join(", ")}
      className="items-center gap-1 active:opacity-70"
      onPress={() =>
        day
          ? router.push(`/my-reviews?cuisine=${cuisine}`)
          : router.dismissTo(`/?cuisine=${cuisine}`)
      }
    >
      <View style={{ width: size, height: size, transform: [{ rotate: `${tilt}deg` }] }}>
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none">
          {day ? (
            <>
              <Path d={frames[frame]} stroke={color} strokeWidth={2} />
              <Path d={frames[frame]} stroke={color} transform="matrix(.92 0 0 .92 4 4)" />
            </>
          ) : (
            <Path d={frames[frame]} stroke={colors.input} strokeDasharray="3 3" />
          )}
        </Svg>
        <View className="absolute inset-0 items-center justify-center gap-0.5">
          <Lettering
            text={name.toUpperCase()}
            className={text}
            size={Math.min(11, 94 / name.length) * scale}
          />
          {typeof Motif === "string" ? (
            <Svg aria-hidden width={motifSize} height={motifSize} viewBox="0 0 24 24" fill="none">
              <Path
                d={Motif}
                stroke={color}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          ) : (
            <Motif size={motifSize} className={text} />
          )}
          {day && <Lettering text={day} className={text} size={9.5 * scale} />}
        </View>
      </View>
      <Text variant="caption">{caption}</Text>
    </Pressable>
  );
}
