import { CloseAccount } from "@dish/app/components/account/close-account";
import { getBusiness } from "@dish/domain/business/endpoints";
import { allowances } from "@dish/domain/business/plans";
import { fireEvent, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { api } from "./support/fake-api";
import { renderPart } from "./support/render";

test("a keystroke stays inside the dialog, and a subscriber with no place is warned of billing", async () => {
  api.answer(getBusiness, {
    places: [],
    subscription: {
      plan: "owner-monthly",
      status: "active",
      renewsAt: "2099-01-01T00:00:00.000Z",
      inForce: true,
    },
    allowance: allowances.subscribed,
  });
  const onRenderAbove = jest.fn();
  await renderPart(
    <Profiler id="above the portal" onRender={onRenderAbove}>
      <CloseAccount />
    </Profiler>,
  );
  fireEvent.press(await screen.findByText("Close account"));
  await screen.findByText(/cancel it in your app store too/);
  const field = () => screen.getByLabelText("Type DELETE to confirm");

  onRenderAbove.mockClear();
  for (const text of ["D", "DE", "DEL"]) {
    fireEvent.changeText(field(), text);
    expect(field().props.value).toBe(text);
  }
  expect(onRenderAbove).not.toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Close my account" })).toBeDisabled();

  fireEvent.changeText(field(), "DELETE");
  expect(
    await screen.findByRole("button", { name: "Close my account", disabled: false }),
  ).toBeEnabled();
});
