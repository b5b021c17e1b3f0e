import { AchievementsScreen } from "@dish/app/features/achievement-list/screen";
import { achievementCodes, achievementRules } from "@dish/domain/achievements/catalogue";
import {
  claimCelebration,
  getPassport,
  listAchievements,
  listChallenges,
} from "@dish/domain/achievements/endpoints";
import type { Achievement } from "@dish/domain/achievements/progress";
import { stampedCuisines } from "@dish/domain/achievements/stamps";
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
    rewardWaits: false,
    celebrated: false,
    shownInPublic: false,
    ...changes[code],
  }));
  api.answer(listAchievements, { items });
}

const unlocked = { unlockedAt: "2027-01-02T12:00:00Z" };

it("shows the month's challenges, the latest stamps, and one row a ladder", async () => {
  const earned = { ...unlocked, celebrated: true };
  answerWith({
    "reviews-1": earned,
    "reviews-10": earned,
    "reviews-25": earned,
    "reviews-50": { progress: 32 },
  });
  const nextStep = {
    kind: "place",
    id: "place",
    name: "Udon Hoshi",
    cuisine: null,
    lat: 48.86,
    lng: 2.35,
  } as const;
  api.answer(listChallenges, {
    endsOn: "2027-01-31",
    daysLeft: 12,
    items: [
      {
        code: "first-at-places",
        progress: 2,
        pending: 0,
        target: 3,
        reward: { coins: 30 },
        completedAt: null,
        nextStep,
      },
    ],
  });
  api.answer(getPassport, {
    items: stampedCuisines.map((cuisine) => ({
      cuisine,
      pending: 0,
      ...(cuisine === "moroccan"
        ? { dishCount: 2, earnedOn: "2026-12-12" }
        : { dishCount: 0, earnedOn: null }),
    })),
  });
  await renderPart(<AchievementsScreen />);
  await screen.findByText("2 of 3 · Udon Hoshi has no dish yet");
  await screen.findByText("32 of 50 · then 30 Premium days");
  await screen.findByRole("link", { name: "Moroccan, 12 Dec 2026, 2 dishes" });
  expect(screen.getByText("January’s challenges")).toBeOnTheScreen();
  expect(screen.getAllByText(/ · then /)).toHaveLength(8);
});

it("celebrates everything at once, with what it all paid and one haptic", async () => {
  const codes = ["hosted-1", "hosted-5", "reviews-25"] as const;
  answerWith(Object.fromEntries(codes.map((code) => [code, unlocked])));
  api.answer(claimCelebration, { items: codes.map((code) => ({ code, rewardWaits: false })) });
  await renderPart(null);

  await screen.findByText(/^7 Premium days \+ 60 coins added/);
  expect(screen.getByText("Five tables hosted")).toBeOnTheScreen();
  expect(screen.getByText("25 dishes reviewed")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Carry on" }));
  await waitFor(() => expect(screen.queryByText("Achievements unlocked")).toBeNull());
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

it("celebrates nothing that another device took first", async () => {
  answerWith({ "hosted-1": unlocked });
  api.answer(claimCelebration, { items: [] });
  await renderPart(null);
  await waitFor(() => expect(api.callsTo(listAchievements).length).toBeGreaterThan(1));
  expect(api.callsTo(claimCelebration)).toHaveLength(1);
  expect(screen.queryByText("Achievement unlocked")).toBeNull();
});
