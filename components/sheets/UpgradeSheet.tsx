import { BenefitList } from "@/components/account/BenefitList";
import { PurchasePanel } from "@/components/account/PurchasePanel";
import { Note } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/Sheet";
import { useServices } from "@/context/ServicesContext";
import { getRefusalMessage } from "@/engine/plan/limits";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { upgradeClosed } from "@/slices/upgradeSlice";

export function UpgradeSheet() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { isOpen, feature } = useAppSelector((state) => state.upgrade);
  const closeSheet = () => dispatch(upgradeClosed());

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Upgrade to Pro"
      subtitle={feature ? getRefusalMessage(feature) : "Everything a busy club night needs."}
    >
      <BenefitList highlightedFeature={feature} />
      {billing ? (
        <PurchasePanel billing={billing} onUnlock={closeSheet} />
      ) : (
        <Note tone="neutral" message="Subscriptions are not available in this build." />
      )}
    </Sheet>
  );
}
