import { MissingPlaceDialog } from "@dish/app/components/places/missing-place-dialog";
import { DishPicker } from "@dish/app/features/host-meet/dish-picker";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { renderPart } from "./support/render";
import { answerEveryRead } from "./support/sample-answers";

const mockAnimateToRegion = jest.fn();

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { scheme: "dishrating", extra: { hasGoogleMapsKey: true } } },
}));

jest.mock("react-native-maps", () => {
  function MapView({ ref, ...props }: { ref: unknown }) {
    require("react").useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return require("react/jsx-runtime").jsx("MapView", props);
  }
  return { __esModule: true, default: MapView };
});

beforeEach(() => answerEveryRead("bare"));

test("a keystroke in the dish picker stays inside its dialog", async () => {
  const onRenderAbove = jest.fn();
  await renderPart(
    <Profiler id="above the portal" onRender={onRenderAbove}>
      <DishPicker onPick={jest.fn()} onClose={jest.fn()} />
    </Profiler>,
  );
  const field = await screen.findByLabelText("Search dishes or places");

  onRenderAbove.mockClear();
  fireEvent.changeText(field, "ra");
  expect(field.props.value).toBe("ra");
  expect(onRenderAbove).not.toHaveBeenCalled();
});

test("a map in a dialog stays where it was dragged", async () => {
  const onPick = jest.fn();
  const start = { name: "Kumo", lat: 48.86, lng: 2.33 };
  await renderPart(<MissingPlaceDialog start={start} onPick={onPick} onClose={jest.fn()} />);
  const layout = { width: 358, height: 224 };
  fireEvent(await screen.findByLabelText("Use my location"), "layout", { nativeEvent: { layout } });
  const map = screen.getByLabelText("Move the map under the pin");
  fireEvent(map, "mapReady");

  const region = { latitude: 48.87, longitude: 2.34, latitudeDelta: 0.002, longitudeDelta: 0.004 };
  fireEvent(map, "regionChangeComplete", region);
  fireEvent.press(screen.getByText("Add this place"));
  await waitFor(() => expect(onPick).toHaveBeenCalled());
  expect(onPick.mock.lastCall[0]).toMatchObject({ lat: 48.87, lng: expect.closeTo(2.34) });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
