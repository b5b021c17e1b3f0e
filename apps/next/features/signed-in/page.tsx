"use client";

import { PRODUCT_NAME } from "@dish/app/components/page/logo";
import dynamic from "next/dynamic";
import type { ReactNode } from "react";

const SignInReturn = dynamic(
  () => import("@dish/app/components/sign-in/return").then((page) => page.SignInReturn),
  { ssr: false },
);

export function SignedInPage(): ReactNode {
  return (
    <div className="flex h-screen">
      <title>{PRODUCT_NAME}</title>
      <SignInReturn />
    </div>
  );
}
