/** Phones have no space key to listen for. */
export function pressOnSpace(_onPress: () => void): object {
  return {};
}
