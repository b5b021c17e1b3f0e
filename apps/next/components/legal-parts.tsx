import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { Trans, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function Part({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="mt-3 flex flex-col gap-2">
      <h2 className="font-semibold text-subtitle">{title}</h2>
      {children}
    </section>
  );
}

export function Points({ children }: { children: ReactNode }): ReactNode {
  return (
    <ul className="flex list-disc flex-col gap-1.5 pl-[1.25em] marker:text-primary">{children}</ul>
  );
}

export function InlineLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  return (
    <a href={href} className="text-teal underline">
      {children}
    </a>
  );
}

function hrefOf(contact: string): string | undefined {
  if (/^https:\/\/\S+$/.test(contact)) return contact;
  return /^\S+@\S+$/.test(contact) ? `mailto:${contact}` : undefined;
}

function Fact({ term, children }: { term: string; children: ReactNode }) {
  return (
    <div className="flex flex-wrap">
      <dt className="w-[5.5rem] text-muted-foreground">{term}</dt>
      <dd className="font-medium">{children}</dd>
    </div>
  );
}

/** Who runs this server, from its settings. */
export function Operator(): ReactNode {
  const { t } = useLingui();
  const { data: info, isError } = useServerInfo();
  const { name, contact } = info?.operator ?? {};
  const href = contact && hrefOf(contact);
  const absent = info ? t`Not published` : isError ? t`This could not be loaded` : "…";
  return (
    <div className="rounded-xl bg-muted p-4">
      <dl className="flex flex-col gap-1 [overflow-wrap:anywhere]">
        <Fact term={t`Operator`}>{name ?? absent}</Fact>
        <Fact term={t`Contact`}>
          {href ? <InlineLink href={href}>{contact}</InlineLink> : (contact ?? absent)}
        </Fact>
      </dl>
      {info?.demo && (
        <p className="mt-2 text-sm">
          <Trans>
            This is a demo. Its people, places and reviews are made up, and nothing is charged.
          </Trans>
        </p>
      )}
    </div>
  );
}
