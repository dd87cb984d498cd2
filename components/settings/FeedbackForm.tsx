import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Keyboard } from "react-native";

import { EmailField } from "@/components/account/EmailField";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { TextField } from "@/components/ui/TextField";
import { useServices } from "@/context/ServicesContext";
import { feedbackSchema } from "@/engine/feedback/feedbackSchema";
import { useFieldErrors } from "@/hooks/useFieldErrors";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { APP_VERSION } from "@/lib/appConfig";
import { selectUser } from "@/slices/accountSlice";
import {
  feedbackDraftChanged,
  feedbackQueued,
  selectFeedbackDraft,
  selectFeedbackOutbox,
} from "@/slices/feedbackSlice";
import { formatCount } from "@/utils/formatCount";

import { SettingsCard } from "./SettingsCard";
import { SettingsItem } from "./SettingsItem";

function OutboxNote() {
  const { firebase } = useServices();
  const messageCount = useAppSelector(selectFeedbackOutbox).length;
  if (messageCount === 0) return null;

  return (
    <Note
      icon="time"
      title={`${formatCount(messageCount, "message")} waiting to send`}
      message={
        firebase
          ? "Saved on this device, and sent as soon as you're online."
          : "Saved on this device. This build has no server to send feedback to."
      }
    />
  );
}

export function FeedbackForm() {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectFeedbackDraft);
  const accountEmail = useAppSelector(selectUser)?.email;
  const hasPrioritySupport = usePaidAction("prioritySupport").isAllowed;
  const [email, setEmail] = useState(accountEmail ?? "");
  const { errors, validateFields, setFieldError } = useFieldErrors<"message" | "email">();

  function queueFeedback() {
    const fields = validateFields(feedbackSchema, { message, email: email.trim() || null });
    if (!fields) return;
    Keyboard.dismiss();
    dispatch(feedbackQueued({ ...fields, id: randomUUID(), appVersion: APP_VERSION }));
  }

  return (
    <SettingsCard>
      <SettingsItem>
        {hasPrioritySupport && (
          <Note
            tone="violet"
            message={
              accountEmail
                ? "Priority support: your message is read first."
                : "Sign in before you send, so that your message gets priority support."
            }
          />
        )}
        <TextField
          label="Message"
          placeholder="What happened, or what would you like to see?"
          multiline
          value={message}
          error={errors.message}
          onChangeText={(text) => {
            dispatch(feedbackDraftChanged(text));
            setFieldError("message", undefined);
          }}
        />
        <EmailField
          label="E-mail for a reply (optional)"
          value={email}
          error={errors.email}
          onChangeText={(text) => {
            setEmail(text);
            setFieldError("email", undefined);
          }}
        />
        <Button label="Send" icon="send" isDisabled={message === ""} onPress={queueFeedback} />
        <OutboxNote />
      </SettingsItem>
    </SettingsCard>
  );
}
