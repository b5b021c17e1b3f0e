import type { Position } from "@dish/domain/geo/position";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { Trans } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function MapLink({ at: { lat, lng } }: { at: Position }): ReactNode {
  return (
    <ExternalLink
      inline
      href={`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`}
    >
      <Trans>See on a map</Trans>
    </ExternalLink>
  );
}
