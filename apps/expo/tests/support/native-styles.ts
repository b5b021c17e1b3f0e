import { execFileSync } from "node:child_process";
import path from "node:path";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { warnings } from "react-native-css-interop/dist/runtime/native/globals";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import type { ReactTestRendererNode } from "react-test-renderer";

/** Under Jest, NativeWind leaves classes alone. This has it turn them into styles, as on a phone. */
export function applyNativeStyles() {
  const compiled = execFileSync(process.execPath, [path.join(__dirname, "compile-styles.mjs")], {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
  });
  injectData(JSON.parse(compiled));
  require("react-native-css-interop/dist/runtime/components");
}

function faultsIn(node: ReactTestRendererNode, isInText: boolean): string[] {
  if (typeof node === "string") return isInText ? [] : [`"${node}" is outside any Text`];
  const { className = "" } = node.props;
  // Lucide gives each icon a class of its own, which styles nothing.
  const isIgnored = className !== "" && !className.startsWith("lucide ");
  const inside = (node.children ?? []).flatMap((child) => faultsIn(child, node.type === "Text"));
  return isIgnored ? [`${node.type} ignores "${className}"`, ...inside] : inside;
}

/** Bare strings, classes on what cannot take them, and classes with no native meaning. */
export function whatOnlyBrowsersDraw(): string[] {
  return [
    ...[screen.toJSON() ?? []].flat().flatMap((node) => faultsIn(node, false)),
    ...[...warnings.keys()].map((name) => `"${name}" means nothing on a phone`),
  ];
}
