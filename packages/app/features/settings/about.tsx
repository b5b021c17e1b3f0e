import { useAccount } from "@dish/app/provider/session/hooks";
import { sitePage } from "@dish/app/utils/api/site-page";
import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { copyText } from "@dish/app/utils/copy-text";
import { ListCard } from "@dish/ui/src/elements/card";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { ArrowUpRight } from "@dish/ui/src/icons/arrow-up-right";
import { Copy } from "@dish/ui/src/icons/copy";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="grow shrink py-2">
      <Text className="font-medium">{label}</Text>
      <Text variant="muted" selectable>
        {value}
      </Text>
    </View>
  );
}

function PageLink({ path, label }: { path: string; label: string }) {
  return (
    <View className="min-h-12 justify-center">
      <ExternalLink
        href={sitePage(path)}
        className="py-2 pr-8 font-medium text-base text-foreground no-underline"
      >
        {label}
      </ExternalLink>
      <View pointerEvents="none" className="absolute right-0">
        <ArrowUpRight size={18} className="text-muted-foreground" />
      </View>
    </View>
  );
}

export function About(): ReactNode {
  const { t } = useLingui();
  const { id } = useAccount();
  const contact = useServerInfo().data?.operator.contact;

  return (
    <Section title={t`About`} className="gap-2">
      <ListCard>
        <PageLink path="/how-reviews-work" label={t`How reviews work`} />
        <PageLink path="/terms" label={t`Terms of use`} />
        <PageLink path="/privacy" label={t`Privacy policy`} />
        {contact ? <Fact label={t`Contact`} value={contact} /> : null}
        <View className="-mr-3 flex-row items-center gap-2">
          <Fact label={t`Your account id`} value={id} />
          <IconButton
            icon={Copy}
            label={t`Copy your account id`}
            onPress={() => copyText(id, t`Account id copied`)}
          />
        </View>
      </ListCard>
    </Section>
  );
}
