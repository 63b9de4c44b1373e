export type HistoryRefusal = never;
