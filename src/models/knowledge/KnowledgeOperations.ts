export type KnowledgeRefusal = never;
