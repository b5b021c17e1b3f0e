import { FriendsScreen } from "@dish/app/features/friends/screen";
import { queryClient } from "@dish/app/provider/query/client";
import { call } from "@dish/app/utils/api/call";
import { listFriends } from "@dish/domain/people/endpoints";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { api } from "./support/fake-api";
import { renderPart } from "./support/render";
import { answerEveryRead } from "./support/sample-answers";

test("a row's dialog leaves with its item, and does not pass to the one that takes its place", async () => {
  answerEveryRead("full");
  const { items } = await call(listFriends, { query: {} });
  const onlyFriendIs = (displayName: string) =>
    api.answer(listFriends, {
      items: items.slice(0, 1).map((friend) => ({ ...friend, id: displayName, displayName })),
    });

  onlyFriendIs("Ana");
  await renderPart(<FriendsScreen />);
  fireEvent.press(await screen.findByLabelText("Remove Ana from your friends"));
  await screen.findByText("Remove Ana?");

  onlyFriendIs("Ben");
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("Ben", { includeHiddenElements: true });
  expect(screen.queryByText(/^Remove \w+\?$/)).toBeNull();
});
