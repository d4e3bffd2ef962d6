export type LabeledAction = {
  label: string;
  onPress: () => void;
  /** Disables the control while the device is offline. */
  requiresConnection?: boolean;
};

export type ChoiceOption<Value> = { value: Value; label: string };

/** Props of a control that selects one of `options`. `label` names the whole control. */
export type ChoiceProps<Value, Option = ChoiceOption<Value>> = {
  label: string;
  options: readonly Option[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};
