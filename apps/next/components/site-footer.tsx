import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Brand } from "./brand";

export function SiteFooter(): ReactNode {
  const { t } = useLingui();
  const columns = [
    {
      title: t`For diners`,
      links: [
        ["/how-reviews-work", t`How reviews work`],
        ["/terms", t`Terms of use`],
        ["/privacy", t`Privacy policy`],
        ["/close-account", t`Close your account`],
      ],
    },
    {
      title: t`For restaurants`,
      links: [
        ["/claim", t`Claim your place`],
        ["/offers/terms", t`Subscription terms`],
        ["/offers/privacy", t`Subscription privacy policy`],
      ],
    },
    {
      title: t`About us`,
      links: [
        ["/contact", t`Contact`],
        ["/office", t`Back office`],
      ],
    },
  ];
  return (
    <footer className="border-border border-t">
      <div className="mx-auto grid max-w-6xl items-start gap-6 px-4 py-8 sm:grid-cols-[repeat(auto-fit,minmax(14rem,1fr))]">
        <Brand />
        {columns.map(({ title, links }) => (
          <nav key={title} aria-label={title} className="flex flex-col text-sm">
            <p className="flex min-h-11 items-center font-semibold">{title}</p>
            {links.map(([href, label]) => (
              <a
                key={href}
                href={href}
                className="flex min-h-11 items-center py-1 text-muted-foreground hover:underline lg:min-h-8"
              >
                {label}
              </a>
            ))}
          </nav>
        ))}
      </div>
    </footer>
  );
}
