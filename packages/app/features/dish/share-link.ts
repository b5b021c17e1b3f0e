import { Share } from "react-native";

export async function shareLink(url: string): Promise<void> {
  // Android ignores `url`, and iOS finds the link in a message.
  await Share.share({ message: url });
}
