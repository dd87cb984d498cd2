import type { ComponentProps } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppDispatch } from "@/hooks/useStore";
import { upgradeOpened } from "@/slices/upgradeSlice";
import type { PaidFeature } from "@/types/session";

type EmptyStateProps = ComponentProps<typeof EmptyState>;

interface PaidFeatureNoticeProps extends Pick<EmptyStateProps, "icon" | "title" | "hint"> {
  feature: PaidFeature;
}

/** Replaces the content of a screen that the plan does not include. */
export function PaidFeatureNotice({ feature, ...content }: PaidFeatureNoticeProps) {
  const dispatch = useAppDispatch();

  return (
    <EmptyState tone="violet" {...content}>
      <Button label="See Pro" variant="upgrade" onPress={() => dispatch(upgradeOpened(feature))} />
    </EmptyState>
  );
}
