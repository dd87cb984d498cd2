import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useServices } from "@/context/ServicesContext";
import { openUrl } from "@/lib/openUrl";

export function LegalLinks() {
  const { privacyUrl, termsUrl } = useServices();
  if (!privacyUrl && !termsUrl) return null;

  return (
    <View style={styles.links}>
      {privacyUrl ? (
        <Button
          label="Privacy policy"
          variant="text"
          isCompact
          onPress={() => openUrl(privacyUrl)}
        />
      ) : null}
      {termsUrl ? (
        <Button label="Terms of use" variant="text" isCompact onPress={() => openUrl(termsUrl)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
