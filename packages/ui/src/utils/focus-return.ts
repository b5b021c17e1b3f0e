/** Phones move the screen reader's focus by themselves. */
export function useFocusReturn(): object {
  return {};
}
