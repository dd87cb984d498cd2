import { AccountHost } from "@/components/account/AccountHost";
import { AnnouncerHost } from "@/components/court/AnnouncerHost";
import { LiveLinkHost } from "@/components/share/LiveLinkHost";
import { UpgradeSheet } from "@/components/sheets/UpgradeSheet";
import { SaveErrorBanner } from "@/components/storage/SaveErrorBanner";
import { SyncHost } from "@/components/sync/SyncHost";

/** The background jobs and app-wide layers that run beside every organizer screen. */
export function OrganizerHosts() {
  return (
    <>
      <AccountHost />
      <SyncHost />
      <LiveLinkHost />
      <AnnouncerHost />
      <SaveErrorBanner />
      <UpgradeSheet />
    </>
  );
}
