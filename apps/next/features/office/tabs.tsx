import { useLingui } from "@lingui/react/macro";
import Link from "next/link";
import { usePathname } from "next/navigation";
import type { ReactNode } from "react";
import type { WaitingCounts } from "./use-backlog";

export function OfficeTabs({ counts }: { counts: WaitingCounts }): ReactNode {
  const { t } = useLingui();
  const current = usePathname();
  const tabs = [
    { href: "/office", label: t`Queue`, count: counts.queue },
    { href: "/office/reports", label: t`Reports`, count: counts.reports },
    { href: "/office/dishes", label: t`Dishes` },
    { href: "/office/places", label: t`Places` },
    { href: "/office/suspended", label: t`Suspended` },
    { href: "/office/log", label: t`Log` },
    { href: "/office/overview", label: t`Overview` },
  ];
  return (
    <nav aria-label={t`Back office`} className="mx-auto flex max-w-6xl flex-wrap px-1">
      {tabs.map(({ href, label, count }) => (
        <Link
          key={href}
          href={href}
          prefetch={false}
          aria-current={href === current ? "page" : undefined}
          className="flex min-h-11 items-center whitespace-nowrap border-transparent border-b-2 px-3 font-medium text-muted-foreground text-sm -outline-offset-2 hover:text-foreground aria-[current]:border-primary aria-[current]:text-teal"
        >
          {label}
          {count ? (
            <span className="ml-1.5 min-w-5 rounded-full bg-teal-soft px-1.5 text-center font-semibold text-teal text-xs leading-5">
              {count}
            </span>
          ) : null}
        </Link>
      ))}
    </nav>
  );
}
