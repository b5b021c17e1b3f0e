import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { startSession } from "@dish/app/provider/session/session";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { useBackKey } from "@dish/app/utils/use-back-key";
import { openSession } from "@dish/domain/auth/endpoints";
import { signUpSchema } from "@dish/domain/auth/sign-up";
import { deviceDay } from "@dish/domain/time/days";
import { Button } from "@dish/ui/src/elements/button";
import { DayField } from "@dish/ui/src/elements/date-field";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Screen } from "@dish/ui/src/elements/screen";
import { Text } from "@dish/ui/src/elements/text";
import { Switch } from "@dish/ui/src/elements/toggles";
import { Ban } from "@dish/ui/src/icons/ban";
import { ChevronLeft } from "@dish/ui/src/icons/chevron-left";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { View } from "react-native";
import type { Proof } from "./authorize";
import { LegalLinks } from "./legal-links";
import { Notice } from "./notice";

export function Onboarding({ proof, onLeave }: { proof: Proof; onLeave: () => void }): ReactNode {
  const { t } = useLingui();
  const today = deviceDay(new Date());
  useBackKey(onLeave);
  const { form, submit, isSending, needsRetry, error } = useApiForm({
    endpoint: openSession,
    schema: signUpSchema,
    defaultValues: { birthDate: "", displayName: "", usageStats: false },
    toInput: (signUp) => ({ body: { ...proof, signUp: { ...signUp, deviceDate: today } } }),
    handles: ["under_18"],
    onSuccess: ({ token, user }) => startSession({ token, account: user }),
    onError: ({ code }) => code === "invalid_token" && onLeave(),
  });

  if (error?.code === "under_18") {
    return (
      <Notice
        icon={Ban}
        title={t`You must be 18 or older`}
        message={t`People meet in person here, so it is for adults only. No account was made, and nothing you entered was kept.`}
      >
        <Button variant="outline" onPress={onLeave}>{t`Back to sign-in`}</Button>
      </Notice>
    );
  }

  return (
    <Screen
      title={t`Create your account`}
      leading={<IconButton icon={ChevronLeft} label={t`Back to sign-in`} onPress={onLeave} />}
      className="gap-5"
      footer={
        <Button loading={isSending} onPress={submit}>
          {needsRetry ? t`Retry` : t`Create account`}
        </Button>
      }
    >
      <Text className="text-muted-foreground">{t`Two details, and the map is yours.`}</Text>
      <Controller
        control={form.control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DayField
            label={t`Date of birth`}
            hint={t`Never shown to others. It cannot be changed later.`}
            placeholder={t`Choose a date`}
            error={fieldState.error?.message}
            value={field.value}
            max={today}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t`Display name`}
        hint={t`Shown beside your reviews. A first name is enough.`}
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Controller
        control={form.control}
        name="usageStats"
        render={({ field }) => (
          <Switch
            label={t`Share usage statistics`}
            hint={t`Optional. You can change this in Settings.`}
            checked={field.value ?? false}
            onCheckedChange={field.onChange}
          />
        )}
      />
      <View className="grow justify-end">
        <LegalLinks />
      </View>
    </Screen>
  );
}
