export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props shared by the controls that select one value of several. */
export interface ChoiceProps<Value, Item = Option<Value>> {
  /** The accessibility label of the whole control. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}
