import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PageProps } from "../../navigation/routes";
import type { MeetingDetail } from "../../repositories/meetingRepository";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { WithMeeting } from "../meeting/WithMeeting";
import { InviteeField } from "../people/InviteeField";
import { ChosenInvitees } from "./ChosenInvitees";
import { MeetingRepeat } from "./MeetingRepeat";
import { useMeetingForm } from "./useMeetingForm";
import { WhenFields } from "./WhenFields";

export function MeetingFormPage({
  route,
}: PageProps<"MeetingForm">): ReactNode {
  const { meetingId, focus } = route.params ?? {};
  if (!meetingId) return <MeetingForm focus="title" />;
  return (
    <WithMeeting key={meetingId} meetingId={meetingId}>
      {(detail) => <MeetingForm saved={detail} focus={focus} />}
    </WithMeeting>
  );
}

type Props = { saved?: MeetingDetail; focus?: "title" | "invitees" };

function MeetingForm({ saved, focus }: Props): ReactNode {
  const { t } = useTranslation(["meetings", "common"]);
  const { control, entry, save } = useMeetingForm(saved);

  return (
    <Screen
      header={
        <BackHeader title={t(saved ? "form.editTitle" : "form.newTitle")} />
      }
      footer={<Button label={t("common:save")} onPress={save} />}
    >
      <View className="gap-4 pt-2">
        <FormField
          control={control}
          name="title"
          label={t("form.title")}
          autoComplete="off"
          autoFocus={focus === "title"}
          onSubmit={save}
        />
        <WhenFields control={control} />
        <MeetingRepeat control={control} saved={saved} />
        <InviteeField entry={entry} autoFocus={focus === "invitees"} />
        <ChosenInvitees control={control} saved={saved} />
      </View>
    </Screen>
  );
}
