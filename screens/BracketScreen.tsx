import { BracketSetup } from "@/components/bracket/BracketSetup";
import { RunningBracket } from "@/components/bracket/RunningBracket";
import { getBracketProgress } from "@/engine/bracket/progress";
import { useSessionSelector } from "@/hooks/useStore";

export function BracketScreen() {
  const progress = useSessionSelector(getBracketProgress);
  return progress ? <RunningBracket progress={progress} /> : <BracketSetup />;
}
