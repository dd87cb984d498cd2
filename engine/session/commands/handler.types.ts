import type { CommandInputs, CommandType } from "@/types/commands";
import type { EngineContext, SessionState } from "@/types/session";

/** Records one action, or throws a RuleError. The caller settles the returned state. */
export type CommandHandler<Type extends CommandType> = (
  state: SessionState,
  input: CommandInputs[Type],
  context: EngineContext,
) => SessionState;
