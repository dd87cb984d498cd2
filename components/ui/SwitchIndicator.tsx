import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

/** The state of a switch whose whole row is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  return (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
