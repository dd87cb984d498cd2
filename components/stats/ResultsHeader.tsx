import type { ReactNode } from "react";

import { Header } from "@/components/ui/Header";
import { useSessionSelector } from "@/hooks/useStore";

export function ResultsHeader({ title, actions }: { title: string; actions: ReactNode }) {
  const sessionName = useSessionSelector((state) => state.session.name);
  return <Header title={title} subtitle={sessionName} actions={actions} />;
}
