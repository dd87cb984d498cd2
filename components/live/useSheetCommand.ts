import { useCommand } from "@/hooks/useCommand";
import type { SessionCommand } from "@/types/commands";

/** Returns a function that runs a command and closes the sheet, unless the command is refused. */
export function useSheetCommand(onClose: () => void) {
  const runCommand = useCommand();
  return (command: SessionCommand, onRefusal?: (message: string) => void): boolean => {
    const isApplied = runCommand(command, onRefusal);
    if (isApplied) onClose();
    return isApplied;
  };
}
