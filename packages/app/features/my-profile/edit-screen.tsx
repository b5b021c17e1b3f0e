import { DraftNote } from "@dish/app/components/forms/draft-note";
import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { goBack } from "@dish/app/components/page/back-button";
import { Page } from "@dish/app/components/page/page";
import { useAccount } from "@dish/app/provider/session/hooks";
import { rememberAccount } from "@dish/app/provider/session/session";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import type { Account } from "@dish/domain/account/account";
import { BIO_LIMIT, bioSchema } from "@dish/domain/account/changes";
import { updateAccount } from "@dish/domain/account/endpoints";
import { displayNameSchema } from "@dish/domain/people/display-name";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { z } from "zod";
import { CheckState } from "./check-state";
import { PhotoEditor } from "./photo-editor";

/** A name that is older than a rule must not hold up the bio. The server checks any new one. */
function schemaKeeping(savedName: string) {
  const followsRules = displayNameSchema.safeParse(savedName).success;
  return z.object({ displayName: followsRules ? displayNameSchema : z.string(), bio: bioSchema });
}

function textsOf({ submittedName, displayName, bio }: Account): {
  displayName: string;
  bio: string;
} {
  return { displayName: submittedName ?? displayName, bio: bio ?? "" };
}

export function EditProfileScreen(): ReactNode {
  const { t } = useLingui();
  const saved = textsOf(useAccount());
  const { form, submit, isSending, needsRetry, draft } = useApiForm({
    endpoint: updateAccount,
    schema: schemaKeeping(saved.displayName),
    defaultValues: saved,
    toInput: ({ displayName, bio }) => ({
      body: { bio, ...(displayName !== saved.displayName && { displayName }) },
    }),
    draftKey: "bio",
    onSuccess: (account) => {
      rememberAccount(account);
      goBack("/profile");
    },
  });
  const restore = (field: keyof typeof saved) => (account: Account) =>
    form.resetField(field, { defaultValue: textsOf(account)[field] });

  return (
    <Page
      title={t`Edit profile`}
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
        name="displayName"
        label={t`Display name`}
        hint={t`A moderator checks a new name before others see it.`}
        autoComplete="nickname"
      />
      <CheckState of="name" onWithdrawn={restore("displayName")} />
      <FormTextField
        control={form.control}
        name="bio"
        label={t`Bio`}
        placeholder={t`What do you love to eat?`}
        hint={t`A moderator checks it first. Leave out links and phone numbers.`}
        limit={BIO_LIMIT}
        multiline
      />
      <CheckState of="bio" onWithdrawn={restore("bio")} />
    </Page>
  );
}
