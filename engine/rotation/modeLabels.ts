import type { Mode } from "@/types/records";

export const MODE_LABELS: Record<Mode, { label: string; description: string }> = {
  smart: {
    label: "Smart",
    description: "Even teams, new partners and fair waits.",
  },
  mixed: {
    label: "Mixed doubles",
    description: "One man and one woman on each team.",
  },
  skill: {
    label: "Skill-separated",
    description: "By level: under 3.0, 3.0 to 3.9, 4.0 and up.",
  },
  fcfo: {
    label: "First come first off",
    description: "Strict order: play, then join the back.",
  },
  roundRobinIndividual: {
    label: "Round robin individual",
    description: "A new partner each round, and even byes.",
  },
};
