import { DirectionsButton } from "@dish/app/components/places/directions-button";
import { ReportDialog } from "@dish/app/components/safety/report-dialog";
import type { Dish } from "@dish/domain/dishes/dish";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Camera } from "@dish/ui/src/icons/camera";
import { Flag } from "@dish/ui/src/icons/flag";
import { Info } from "@dish/ui/src/icons/info";
import { Users } from "@dish/ui/src/icons/users";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

export function Actions({ dish }: { dish: Dish }): ReactNode {
  const { t } = useLingui();
  if (dish.retired) {
    return <Banner icon={Info} message={t`This dish is no longer served, and is off the map.`} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon={Camera}
        size="sm"
        className="min-h-12 grow-[2] gap-1.5"
        onPress={() => router.push(`/review/new?dishId=${dish.id}`)}
      >
        {t`Rate this dish`}
      </Button>
      <View className="grow flex-row gap-2">
        <DirectionsButton
          to={dish}
          placeName={dish.placeName}
          size="sm"
          className="min-h-12 grow gap-1.5 px-2.5"
        />
        <IconButton
          variant="outline"
          icon={Users}
          label={t`Host a meet around this dish`}
          onPress={() => router.push(`/meet/new?dishId=${dish.id}`)}
        />
      </View>
    </View>
  );
}

export function ReportGone({ dishId }: { dishId: string }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="items-center">
      <Button variant="ghost" size="sm" icon={Flag} onPress={() => setOpen(true)}>
        {t`Report as no longer served`}
      </Button>
      <ReportDialog
        open={isOpen}
        onClose={() => setOpen(false)}
        targetType="dish"
        targetId={dishId}
      />
    </View>
  );
}
