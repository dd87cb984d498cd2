import { memo } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { FIXED_COLORS } from "@/constants/palette";

const QUIET_ZONE_RATIO = 0.08;

interface LinkQrCodeProps {
  url: string;
  /** Includes the quiet zone. */
  size: number;
}

/** Dark on white in both themes, because some cameras cannot read an inverted code. */
export const LinkQrCode = memo(function LinkQrCode({ url, size }: LinkQrCodeProps) {
  const padding = Math.round(size * QUIET_ZONE_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the live link"
      style={{ padding, borderRadius: padding, backgroundColor: FIXED_COLORS.white }}
    >
      {/* The lowest error correction gives the largest modules, which scan from furthest away. */}
      <QRCode value={url} size={size - 2 * padding} ecl="L" color={FIXED_COLORS.ink} />
    </View>
  );
});
