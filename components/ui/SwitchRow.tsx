import { ActionRow } from "./ActionRow";
import type { RowContentProps } from "./RowContent";
import { SwitchIndicator } from "./SwitchIndicator";

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row toggles, since a bare switch is smaller than a thumb. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ActionRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}
