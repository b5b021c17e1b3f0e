import { CallButton } from "@dish/app/components/places/contact-buttons";
import { toast } from "@dish/ui/src/elements/toast";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderPart } from "./support/render";

test.each([
  ["cancelled", true, []],
  ["impossible", false, ["This device cannot call. The number is +33 1 99 00 12 34."]],
])("a call that is %s says only what is true", async (_outcome, canCall, said) => {
  const open = jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("Unable to open"));
  jest.spyOn(Linking, "canOpenURL").mockResolvedValueOnce(canCall);
  const error = jest.spyOn(toast, "error");
  await renderPart(<CallButton phone="+33 1 99 00 12 34" />);

  await act(async () => fireEvent.press(screen.getByText("Call")));
  expect(open).toHaveBeenCalledWith("tel:+33199001234");
  expect(error.mock.calls.map(([words]) => words)).toEqual(said);
});
