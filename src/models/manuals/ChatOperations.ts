export type ChatRefusal = never;
