import dynamic from "next/dynamic";

/** Loaded on demand: most visitors never sign in, and it only runs in a browser. */
export const SignIn = dynamic(
  () => import("@dish/app/components/sign-in/flow").then((flow) => flow.SignInFlow),
  { ssr: false },
);
