import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsSignInExpired, selectUser } from "@/slices/accountSlice";

import { LinkPanel } from "./LinkPanel";

interface ShareLinkSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

function ShareLinkContent() {
  const navigation = useNavigation();
  const { firebase } = useServices();
  const isSignedIn = useAppSelector(
    (state) => selectUser(state) !== null && !selectIsSignInExpired(state),
  );

  if (!firebase) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Live links aren't available"
        hint="This version of Fairfour works on this device only. Your session carries on as usual."
      />
    );
  }
  if (!isSignedIn) {
    return (
      <EmptyState
        icon="qr-code-outline"
        title="Sign in to share"
        hint="A free account keeps the link yours. Players scan it to follow the courts, and need no account."
      >
        <Button label="Sign in" onPress={() => navigation.navigate("SignIn")} />
      </EmptyState>
    );
  }
  return <LinkPanel firebase={firebase} />;
}

export function ShareLinkSheet({ isOpen, onClose }: ShareLinkSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Share live link">
      <ShareLinkContent />
    </Sheet>
  );
}
