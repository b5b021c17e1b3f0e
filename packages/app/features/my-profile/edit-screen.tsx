import { DraftNote } from "@dish/app/components/forms/draft-note";
import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { goBack } from "@dish/app/components/page/back-button";
import { Page } from "@dish/app/components/page/page";
import { useAccount } from "@dish/app/provider/session/hooks";
import { rememberAccount } from "@dish/app/provider/session/session";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { BIO_LIMIT, bioSchema } from "@dish/domain/account/changes";
import { updateAccount } from "@dish/domain/account/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { z } from "zod";
import { CheckState } from "./check-state";
import { PhotoEditor } from "./photo-editor";

const schema = z.object({ bio: bioSchema });

export function EditProfileScreen(): ReactNode {
  const { t } = useLingui();
  const { form, submit, isSending, needsRetry, draft } = useApiForm({
    endpoint: updateAccount,
    schema,
    defaultValues: { bio: useAccount().bio ?? "" },
    toInput: (body) => ({ body }),
    draftKey: "bio",
    onSuccess: (account) => {
      rememberAccount(account);
      goBack("/profile");
    },
  });

  return (
    <Page
      title={t`Edit bio and photo`}
      backTo="/profile"
      footer={
        <Button loading={isSending} onPress={submit}>
          {needsRetry ? t`Retry` : t`Save`}
        </Button>
      }
    >
      <PhotoEditor />
      <DraftNote draft={draft} />
      <FormTextField
        control={form.control}
        name="bio"
        label={t`Bio`}
        placeholder={t`What do you love to eat?`}
        hint={t`A moderator checks it first. Leave out links and phone numbers.`}
        limit={BIO_LIMIT}
        multiline
      />
      <CheckState of="bio" />
    </Page>
  );
}
