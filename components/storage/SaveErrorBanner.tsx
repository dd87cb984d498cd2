import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { Note } from "@/components/ui/Note";
import { useTheme } from "@/context/ThemeContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { retrySave } from "@/slices/archiveThunks";

export function SaveErrorBanner() {
  const dispatch = useAppDispatch();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isSaveFailing = useAppSelector((state) => state.storage.isSaveFailing);
  const isArchiveFailing = useAppSelector((state) => state.storage.isArchiveFailing);

  if (!isSaveFailing && !isArchiveFailing) return null;
  return (
    <SafeAreaView
      edges={["left", "right", "bottom"]}
      // The screen above still pads for the bottom inset, so the banner covers that padding.
      style={{ marginTop: -insets.bottom, backgroundColor: tones.red.fill }}
    >
      <Note
        tone="red"
        title={isSaveFailing ? "Latest changes aren't saved" : "Couldn't file an ended session"}
        message={
          isSaveFailing
            ? "Keep Fairfour open and free up some space on this device."
            : "Its results are safe. Free up some space on this device."
        }
        action={{ label: "Retry", onPress: () => void dispatch(retrySave()) }}
      />
    </SafeAreaView>
  );
}
