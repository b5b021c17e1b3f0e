import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { Copy } from "@dish/ui/src/icons/copy";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAccount } from "../../provider/session/hooks";
import { serverUrl } from "../../utils/api/server";
import { useServerInfo } from "../../utils/api/use-server-info";
import { copyText } from "../../utils/copy-text";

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

export function About(): ReactNode {
  const { t } = useLingui();
  const { id } = useAccount();
  const contact = useServerInfo().data?.operator.contact;

  return (
    <Section title={t`About`} className="gap-1">
      <View>
        <ExternalLink href={`${serverUrl()}/how-reviews-work`}>{t`How reviews work`}</ExternalLink>
        <ExternalLink href={`${serverUrl()}/terms`}>{t`Terms of use`}</ExternalLink>
        <ExternalLink href={`${serverUrl()}/privacy`}>{t`Privacy policy`}</ExternalLink>
        {contact ? <Fact label={t`Contact`} value={contact} /> : null}
        <View className="flex-row items-center gap-2">
          <Fact label={t`Your account id`} value={id} />
          <IconButton
            icon={Copy}
            label={t`Copy your account id`}
            onPress={() => copyText(id, t`Account id copied`)}
          />
        </View>
      </View>
    </Section>
  );
}
