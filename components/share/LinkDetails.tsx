import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from "@/constants/layout";
import { useServices } from "@/context/ServicesContext";
import { formatShareCode } from "@/engine/link/shareCode";
import { usePaidAction } from "@/hooks/usePaidAction";
import { usePendingAction } from "@/hooks/usePendingAction";
import { useSessionSelector } from "@/hooks/useStore";
import { shareText } from "@/lib/share";
import { showToast } from "@/lib/toast";
import type { LiveLink } from "@/types/liveLink";

import { LinkQrCode } from "./LinkQrCode";

const QR_CODE_SIZE = 216;

async function copyUrl(url: string, confirmation: string) {
  const isCopied = await setStringAsync(url).catch(() => false);
  if (isCopied) showToast(confirmation, { type: "success" });
  else showToast("Couldn't copy the link", { type: "error" });
}

async function openShareSheet(sessionName: string, { url, shareCode }: LiveLink) {
  const message = `Follow ${sessionName} live on Fairfour (code ${formatShareCode(shareCode)}):\n${url}`;
  try {
    const outcome = await shareText({ title: sessionName, message });
    if (outcome === "copied") showToast("Link copied", { type: "success" });
  } catch {
    showToast("Couldn't share the link", { type: "error" });
  }
}

export function LinkDetails({ link }: { link: LiveLink }) {
  const hasWebLink = useServices().linkBaseUrl !== null;
  const sessionName = useSessionSelector((state) => state.session.name);
  const tvAction = usePaidAction("fullScreen");
  const { runAction } = usePendingAction<"share">();

  return (
    <>
      <View style={styles.centered}>
        <Text isMuted isCentered>
          {hasWebLink
            ? "Players scan this to follow the courts and get their alert. No account or app needed."
            : "Players with the Fairfour app scan this, or type the code on its Home screen."}
        </Text>
        <LinkQrCode url={link.url} size={QR_CODE_SIZE} />
        <View style={styles.fullWidth}>
          <Text
            testID="share-code"
            variant="pageTitle"
            selectable
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.code}
          >
            {formatShareCode(link.shareCode)}
          </Text>
          <Text variant="detail" selectable isMuted isCentered>
            {link.url}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          onPress={() => copyUrl(link.url, "Link copied")}
          style={styles.halfWidth}
        />
        <Button
          label="Share"
          icon="share-outline"
          onPress={() => runAction("share", () => openShareSheet(sessionName, link))}
          style={styles.halfWidth}
        />
        {hasWebLink && (
          <Button
            label="Copy link for a TV"
            icon="tv-outline"
            variant="tonal"
            tone="neutral"
            isCompact
            hasPaidMark={!tvAction.isAllowed}
            onPress={() => tvAction.runIfAllowed(() => copyUrl(`${link.url}/tv`, "TV link copied"))}
            style={styles.fullWidth}
          />
        )}
      </View>
    </>
  );
}

export function LinkDetailsSkeleton() {
  return (
    <View style={styles.centered}>
      <Text role="status" isMuted isCentered>
        Making the link…
      </Text>
      <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} radius={RADIUS.card} />
      <Skeleton width={180} height={48} />
      <Skeleton height={52} radius={RADIUS.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", gap: SPACING.sm },
  code: { letterSpacing: 3 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  halfWidth: { flexGrow: 1, minWidth: "45%" },
  fullWidth: { width: "100%" },
});
