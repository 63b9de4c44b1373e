export interface OneValue<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export interface ManyValues<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}
