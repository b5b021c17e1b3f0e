import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { notAcceptedWords } from "@dish/app/utils/forms/issue-words";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { correctDetails } from "@dish/domain/places/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { z } from "zod";
import { api } from "./support/fake-api";
import { renderPart } from "./support/render";
import { SAMPLE_ID } from "./support/sample-answers";

const schema = z.object({ otherNames: z.string(), phone: z.string() });

/** It sends a phone number that it does not show, and a list that it shows as one text. */
function Form() {
  const { form, submit } = useApiForm({
    endpoint: correctDetails,
    schema,
    defaultValues: { otherNames: "Kumo", phone: "" },
    toInput: ({ otherNames, phone }) => ({
      params: { id: SAMPLE_ID },
      body: { phone, otherNames: otherNames.split(",") },
    }),
  });
  return (
    <>
      <FormTextField control={form.control} name="otherNames" label="Other names" />
      <Button onPress={submit}>Save</Button>
    </>
  );
}

async function saveWithFaultIn(path: string) {
  const toasted = jest.spyOn(toast, "error");
  api.refuse(correctDetails, "invalid", { fields: { [path]: "No" } });
  await renderPart(<Form />);
  fireEvent.press(screen.getByText("Save"));
  return toasted;
}

test("a refusal of part of a field is shown by that field", async () => {
  const toasted = await saveWithFaultIn("otherNames.0");
  await screen.findByText(notAcceptedWords());
  expect(toasted).not.toHaveBeenCalled();
});

test("a refusal of a value that has no field is still told", async () => {
  const toasted = await saveWithFaultIn("phone");
  await waitFor(() => expect(toasted).toHaveBeenCalledTimes(1));
});
