/** Props that tell the sheet how much room it has. On a phone it measures that well by itself. */
export function useSheetRoom(_height: number): object {
  return {};
}
