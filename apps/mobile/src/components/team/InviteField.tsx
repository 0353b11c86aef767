import { parseAddressList } from "@minutewell/domain/people/parseAddressList";
import { inviteEndpoint } from "@minutewell/protocol/account/invitationEndpoints";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDescribeFailure } from "../../hooks/useDescribeFailure";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { Button } from "../common/Button";
import { TextField } from "../common/TextField";

type Props = { onInvite(emails: string[]): Promise<void> };

/** Invites every address in what was typed or pasted, and keeps the rest for correction. */
export function InviteField({ onInvite }: Props): ReactNode {
  const { t } = useTranslation("account");
  const describe = useDescribeFailure();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  const { run: invite, pending } = useSingleFlight(async () => {
    const { entries, invalid } = parseAddressList(text);
    const emails = entries.flatMap(({ email }) => email ?? []);
    const refusal = inviteEndpoint.body.safeParse({ emails }).error;
    if (refusal) return setError(refusal.issues[0]?.message);
    try {
      await onInvite(emails);
    } catch (failure) {
      return setError(describe(failure));
    }
    const left = [
      ...invalid,
      ...entries.flatMap(({ name, email }) => (email ? [] : name)),
    ];
    setText((current) => (current === text ? left.join("; ") : current));
    setError(
      left.length > 0 ? t("invite.left", { count: left.length }) : undefined,
    );
  });

  return (
    <TextField
      label={t("invite.label")}
      hint={t("invite.hint")}
      // A one-line field would run a pasted column of addresses together.
      multiline
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      error={error}
      onChangeText={(typed) => {
        setText(typed);
        setError(undefined);
      }}
      onSubmit={invite}
      trailing={
        <Button
          variant="link"
          className="px-3.5"
          label={t("invite.send")}
          busy={pending}
          onPress={invite}
        />
      }
    />
  );
}
