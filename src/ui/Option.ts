export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** The name that a screen reader speaks, when `label` is a symbol. */
  spokenLabel?: string;
}
