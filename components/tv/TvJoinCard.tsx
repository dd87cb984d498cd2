import { StyleSheet, View } from "react-native";

import { LinkQrCode } from "@/components/share/LinkQrCode";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE } from "@/constants/layout";
import { TV_COLORS } from "@/constants/palette";
import { formatShareCode } from "@/engine/link/shareCode";
import type { LiveLink } from "@/types/liveLink";

import { TvText } from "./TvText";

interface TvJoinCardProps {
  link: LiveLink | null;
  scale: number;
  onSharePress?: () => void;
}

export function TvJoinCard({ link, scale, onSharePress }: TvJoinCardProps) {
  const cardStyle = [
    styles.card,
    { gap: 16 * scale, padding: 12 * scale, borderRadius: 16 * scale },
  ];

  if (link) {
    return (
      <View role="group" aria-label="Join code" style={cardStyle}>
        <LinkQrCode url={link.url} size={196 * scale} />
        <View style={styles.text}>
          <TvText fontSize={30 * scale} color={TV_COLORS.muted}>
            Scan to join
          </TvText>
          <TvText fontSize={52 * scale} color={TV_COLORS.accent} numberOfLines={2}>
            {formatShareCode(link.shareCode).replace(" ", "\n")}
          </TvText>
        </View>
      </View>
    );
  }

  if (!onSharePress) return null;
  return (
    <Touchable aria-label="Show join code" onPress={onSharePress} style={cardStyle}>
      <Icon name="qr-code-outline" size={56 * scale} color={TV_COLORS.accent} />
      <TvText fontSize={36 * scale}>Show join code</TvText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: TV_COLORS.card,
  },
  text: { flex: 1 },
});
