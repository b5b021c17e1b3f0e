import { AchievementsScreen } from "@dish/app/features/achievement-list/screen";
import { achievementCodes, achievementRules } from "@dish/domain/achievements/catalogue";
import { listAchievements, markCelebrated } from "@dish/domain/achievements/endpoints";
import type { Achievement } from "@dish/domain/achievements/progress";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { api } from "./support/fake-api";
import { renderPart } from "./support/render";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

function answerWith(changes: Record<string, Partial<Achievement>>) {
  const items = achievementCodes.map((code) => ({
    code,
    ...achievementRules[code],
    progress: 0,
    pending: 0,
    unlockedAt: null,
    celebrated: false,
    shownInPublic: false,
    ...changes[code],
  }));
  api.answer(listAchievements, { items });
}

it("lists the nearest first, with what is being checked apart", async () => {
  answerWith({ "reviews-10": { progress: 7, pending: 2 }, "photos-10": { progress: 9 } });
  await renderPart(<AchievementsScreen />);
  await screen.findByText("7 of 10, and 2 being checked");
  const [first, second] = screen.getAllByRole("link");
  expect(first).toHaveTextContent(/Ten photos30 coins9 of 10/);
  expect(second).toHaveTextContent(/Ten dishes reviewed50 coins/);
});

it("celebrates one after another, each once and with a haptic", async () => {
  const unlocked = { unlockedAt: "2027-01-02T12:00:00Z" };
  answerWith({
    "reviews-1": { ...unlocked, celebrated: true },
    "hosted-1": unlocked,
    "hosted-5": unlocked,
  });
  api.answer(markCelebrated, undefined);
  await renderPart(null);

  await screen.findByText("40 coins added: enough for two invitations.");
  fireEvent.press(screen.getByRole("button", { name: "Next achievement" }));
  await screen.findByText("Five tables hosted");
  fireEvent.press(screen.getByRole("button", { name: "Carry on" }));

  await waitFor(() => expect(screen.queryByText("Achievement unlocked")).toBeNull());
  expect(api.callsTo(markCelebrated).map(({ params }) => params.code)).toEqual([
    "hosted-1",
    "hosted-5",
  ]);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(2);
});
