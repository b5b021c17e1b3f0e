import { PlaceMeets } from "@dish/app/components/meets/place-meets";
import { BackButton } from "@dish/app/components/page/back-button";
import { QueryView } from "@dish/app/components/page/query-view";
import { WindowTitle } from "@dish/app/components/page/window-title";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getPlace } from "@dish/domain/places/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Screen } from "@dish/ui/src/elements/screen";
import { Camera } from "@dish/ui/src/icons/camera";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PlaceFooter } from "./place-footer";
import { PlaceHeader } from "./place-header";
import { WhatToOrder } from "./what-to-order";

export function PlaceScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getPlace, { params: { id } }, { keepOffline: true });
  const place = query.data;
  const footer = place && !place.ownedByViewer && !place.closed && (
    <Button icon={Camera} onPress={() => router.push(`/review/new?placeId=${place.id}`)}>
      {t`Rate a dish here`}
    </Button>
  );
  return (
    <Screen footer={footer} className="gap-0">
      <WindowTitle title={place?.name ?? t`Place`} />
      <View className="-ml-3 self-start">
        <BackButton />
      </View>
      <QueryView query={query}>
        {(shown) => (
          <View className="gap-5">
            <PlaceHeader place={shown} />
            <WhatToOrder placeId={id} closed={shown.closed} />
            <PlaceMeets placeId={shown.id} />
            <PlaceFooter place={shown} />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
