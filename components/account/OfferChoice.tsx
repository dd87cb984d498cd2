import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { Offer } from "@/services/billing/billing.types";

interface OfferChoiceProps {
  offers: Offer[];
  selectedOffer: Offer;
  onSelect: (offer: Offer) => void;
}

export function OfferChoice({ offers, selectedOffer, onSelect }: OfferChoiceProps) {
  const { colors, tones } = useTheme();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: tones.blue.fill };

  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.offers}>
      {offers.map((offer) => {
        const isSelected = offer === selectedOffer;
        return (
          <Card
            key={offer.planId}
            role="radio"
            aria-label={`${offer.title}, ${offer.price} per ${offer.period}`}
            aria-checked={isSelected}
            onPress={() => onSelect(offer)}
            style={[styles.offer, isSelected && selectedStyle]}
          >
            <View style={styles.heading}>
              <Text variant="label">{offer.title}</Text>
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                color={isSelected ? colors.primary : colors.outline}
              />
            </View>
            <Text variant="title">
              {offer.price}
              <Text variant="detail" isMuted>{` / ${offer.period}`}</Text>
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  offer: { flexGrow: 1, flexBasis: 130, gap: 2, borderWidth: 2 },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
