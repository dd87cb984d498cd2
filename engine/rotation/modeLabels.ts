import type { Mode } from "@/types/records";

export const MODE_LABELS: Record<Mode, { label: string; description: string }> = {
  smart: {
    label: "Smart",
    description: "Even teams and new partners, longest wait first.",
  },
  mixed: {
    label: "Mixed doubles",
    description: "One man and one woman on each team.",
  },
  skill: {
    label: "Skill-separated",
    description: "Games within a level: under 3.0, 3.0 to 3.9, or 4.0 and up.",
  },
  fcfo: {
    label: "First come first off",
    description: "Strict queue order. Finish a game, join the back.",
  },
  roundRobinIndividual: {
    label: "Round robin individual",
    description: "A new partner every round, with byes shared evenly.",
  },
};
