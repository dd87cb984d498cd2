import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EmptyState } from "@/components/ui/EmptyState";
import { Note } from "@/components/ui/Note";
import { useLinkSharing } from "@/hooks/useLinkSharing";
import type { FirebaseConnection } from "@/lib/firebase/types";

import { LinkDetails, LinkDetailsSkeleton } from "./LinkDetails";
import { LinkOfflineNote } from "./LinkOfflineNote";

/** Creates, shows and stops the link of a signed-in organizer's session. */
export function LinkPanel({ firebase }: { firebase: FirebaseConnection }) {
  const { link, replacedSession, pendingAction, failure, runLinkAction } = useLinkSharing(firebase);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  if (link) {
    return (
      <>
        <LinkOfflineNote />
        <LinkDetails link={link} />
        {failure?.action === "stop" && (
          <Note tone="red" title="The link is still on" message={failure.message} />
        )}
        <Button
          label="Stop sharing"
          variant="text"
          tone="red"
          isCompact
          isLoading={pendingAction === "stop"}
          onPress={() => setIsConfirmingStop(true)}
        />
        <ConfirmDialog
          isOpen={isConfirmingStop}
          title="Stop sharing?"
          message="Everyone watching is disconnected and gets no more alerts. Sharing again makes a new code."
          confirmLabel="Stop sharing"
          onConfirm={() => {
            setIsConfirmingStop(false);
            void runLinkAction("stop");
          }}
          onCancel={() => setIsConfirmingStop(false)}
        />
      </>
    );
  }

  if (pendingAction === "share") return <LinkDetailsSkeleton />;

  if (failure?.action === "share") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="Couldn't make the link"
        hint={`${failure.message} Play carries on without it.`}
      >
        <Button label="Try again" onPress={() => runLinkAction("share")} />
      </EmptyState>
    );
  }

  const hint = replacedSession
    ? `The free plan has one live link at a time. Sharing this session stops the link for “${replacedSession.name}”.`
    : "Players can't follow this session until you share it.";
  return (
    <EmptyState icon="qr-code-outline" tone="neutral" title="Sharing is off" hint={hint}>
      <Button label="Start sharing" onPress={() => runLinkAction("share")} />
    </EmptyState>
  );
}
