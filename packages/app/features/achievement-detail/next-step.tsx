import { useNextDishes } from "@dish/app/components/achievements/queries";
import { cuisineName } from "@dish/app/components/cuisines/names";
import { DishRow } from "@dish/app/components/dishes/dish-row";
import type { Counter } from "@dish/domain/achievements/catalogue";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { Camera } from "@dish/ui/src/icons/camera";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Plus } from "@dish/ui/src/icons/plus";
import { Stamp } from "@dish/ui/src/icons/stamp";
import { Users } from "@dish/ui/src/icons/users";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { match } from "ts-pattern";

interface Step {
  icon: Icon;
  label: string;
  href: Href;
  dish?: "unrated" | "inNewCuisine";
}

export function NextStep({ counter }: { counter: Counter }): ReactNode {
  const { t } = useLingui();
  const nearby = useNextDishes().data;
  const step = match(counter)
    .returnType<Step>()
    .with("reviews", "photos", () => ({
      icon: Camera,
      label: t`Rate a dish`,
      href: "/review/new",
      dish: "unrated",
    }))
    .with("neighbourhoods", () => ({ icon: MapPin, label: t`Look further on the map`, href: "/" }))
    .with("discoveries", "followed", () => ({
      icon: Camera,
      label: t`Rate a dish that is not listed`,
      href: "/review/new",
    }))
    .with("cuisines", () => ({
      icon: Stamp,
      label: t`Cuisine passport`,
      href: "/passport",
      dish: "inNewCuisine",
    }))
    .with("hosted", "hostedTypes", () => ({ icon: Plus, label: t`Host a meet`, href: "/meet/new" }))
    .with("guest", () => ({ icon: Users, label: t`Find a table to join`, href: "/meets" }))
    .exhaustive();
  const dish = step.dish && nearby?.[step.dish];
  const cuisine = dish ? cuisineName(dish.cuisine) : "";
  return (
    <Section title={t`Next step`}>
      {dish && (
        <Card>
          <Text variant="muted">
            {step.dish === "unrated"
              ? t`Well rated nearby, and new to you`
              : t`A cuisine that you have not tried: ${cuisine}`}
          </Text>
          <DishRow dish={dish} />
        </Card>
      )}
      <Button
        icon={step.icon}
        variant={dish ? "outline" : "primary"}
        onPress={() => router.navigate(step.href)}
      >
        {step.label}
      </Button>
    </Section>
  );
}
