import { codeWords } from "@dish/app/utils/api/problem-words";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Screen } from "@dish/ui/src/elements/screen";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { WifiOff } from "@dish/ui/src/icons/wifi-off";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Proof } from "./authorize";
import { DemoPeople } from "./demo-people";
import { Hero } from "./hero";
import { LegalLinks } from "./legal-links";
import { useSignInOptions } from "./queries";
import { useSignIn } from "./use-sign-in";

function Unreachable({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useLingui();
  const retry = <Button variant="outline" size="sm" onPress={onRetry}>{t`Retry`}</Button>;
  return <Banner tone="warning" icon={WifiOff} message={message} action={retry} />;
}

export function Welcome({ onNoAccount }: { onNoAccount: (proof: Proof) => void }): ReactNode {
  const { t } = useLingui();
  const { info, providers, unreachable, retry } = useSignInOptions();
  const { start, running, failure } = useSignIn(onNoAccount);
  const demo = info?.demo ? providers[0]?.authorization : undefined;
  const realProviders = info?.demo ? providers.slice(1) : providers;

  return (
    <Screen className="max-w-lg pt-4">
      <Hero />
      <View className="gap-2">
        <Heading level={1} className="text-3xl">{t`Rate the dish, not the restaurant.`}</Heading>
        <Text className="text-muted-foreground">
          {t`Find the best plates around you, then meet someone over one.`}
        </Text>
      </View>
      <View className="gap-3 pt-1">
        {unreachable && <Unreachable message={codeWords(unreachable)} onRetry={retry} />}
        {failure && <Unreachable message={codeWords(failure.code)} onRetry={failure.retry} />}
        {!info && !unreachable && <Skeleton className="h-12" />}
        {realProviders.map(({ name, authorization }) => (
          <Button
            key={name}
            disabled={!authorization}
            loading={Boolean(running) && running?.discovery === authorization?.discovery}
            onPress={() => authorization && start(authorization)}
          >
            {t`Continue with ${name}`}
          </Button>
        ))}
        {info?.demo && demo && (
          <DemoPeople
            people={info.demo.people}
            running={running}
            onPick={(loginHint) => start({ ...demo, loginHint })}
          />
        )}
        <LegalLinks />
      </View>
    </Screen>
  );
}
