import type { ReactNode } from "react";

import { parseShareCode } from "@/engine/link/shareCode";
import { useSpectatorConnection } from "@/hooks/useSpectatorConnection";
import type { ConnectionStatus, LiveBoard } from "@/types/liveLink";

import { LinkLoadingPage } from "./LinkLoadingPage";
import { LinkMessagePage } from "./LinkMessagePage";

export interface OpenLink {
  shareCode: string;
  board: LiveBoard;
  status: ConnectionStatus;
  isOwnerPro: boolean;
}

interface LiveLinkGateProps {
  /** As it appears in the address: any letter case, and possibly malformed. */
  shareCode: string;
  children: (link: OpenLink) => ReactNode;
}

function ConnectedLink({ shareCode, children }: LiveLinkGateProps) {
  const { board, status, isOwnerPro, failure, reconnect } = useSpectatorConnection(shareCode);

  if (failure) return <LinkMessagePage reason={failure} onRetry={reconnect} />;
  if (!board) return <LinkLoadingPage status={status} />;
  if (board.session.status === "ended") {
    return <LinkMessagePage reason="ended" sessionName={board.session.name} />;
  }
  return children({ shareCode, board, status, isOwnerPro });
}

/** Connects to a live link, and renders `children` while its session is active. */
export function LiveLinkGate({ shareCode: rawCode, children }: LiveLinkGateProps) {
  const shareCode = parseShareCode(rawCode);
  if (!shareCode) return <LinkMessagePage reason="unknown" />;

  return (
    <ConnectedLink key={shareCode} shareCode={shareCode}>
      {children}
    </ConnectedLink>
  );
}
