/** Joins classes; of two that conflict, the later wins. */
export { twMerge as mergeClasses } from "tailwind-merge";
