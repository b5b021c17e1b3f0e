/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind reads these. */
@tailwind base;
@tailwind components;
@tailwind utilities;
