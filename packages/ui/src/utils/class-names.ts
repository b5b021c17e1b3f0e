/** Joins classes; of two that conflict, the later wins. */
export { twMerge as cn } from "tailwind-merge";
