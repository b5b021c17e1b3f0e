import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { listTasteMatches } from "@dish/domain/taste/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Text } from "@dish/ui/src/elements/text";
import { Sparkles } from "@dish/ui/src/icons/sparkles";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BeFound } from "./be-found";
import { MatchCard } from "./match-card";

function NobodyYet() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={Sparkles}
      title={t`Nobody yet`}
      message={t`Rate dishes that others have rated too. Those who agree with you, and chose to be found, will appear here.`}
    >
      <Button variant="outline" onPress={() => router.navigate("/")}>
        {t`Find a dish to try`}
      </Button>
    </EmptyState>
  );
}

export function TasteMatchesScreen(): ReactNode {
  const { t } = useLingui();
  const matches = useApiQuery(listTasteMatches);
  return (
    <Page title={t`People with your taste`} backTo="/profile">
      <BeFound />
      <QueryView query={matches}>
        {({ items }) =>
          items.length === 0 ? (
            <NobodyYet />
          ) : (
            <View className="gap-3">
              <Text variant="muted">{t`Closest first. Agreeing on a rare dish counts for more.`}</Text>
              {items.map((match) => (
                <MatchCard key={match.id} match={match} />
              ))}
            </View>
          )
        }
      </QueryView>
    </Page>
  );
}
