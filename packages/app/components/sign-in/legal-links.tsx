import { sitePage } from "@dish/app/utils/api/site-page";
import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { Text } from "@dish/ui/src/elements/text";
import { Trans } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function LegalLinks(): ReactNode {
  // The pages are the server's, so they are offered once it answers.
  if (!useServerInfo().data) return null;
  return (
    <Text variant="muted" className="text-center">
      <Trans>
        For adults only. By continuing you accept the{" "}
        <ExternalLink inline href={sitePage("/terms")} className="text-sm">
          terms of use
        </ExternalLink>{" "}
        and have read the{" "}
        <ExternalLink inline href={sitePage("/privacy")} className="text-sm">
          privacy policy
        </ExternalLink>
        .
      </Trans>
    </Text>
  );
}
