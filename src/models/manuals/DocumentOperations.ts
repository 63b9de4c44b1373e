export type DocumentRefusal = never;
