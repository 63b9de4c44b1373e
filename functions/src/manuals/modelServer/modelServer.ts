export interface Prompt {
  instructions: string;
  /** Everything that users and manuals wrote. */
  data: string;
  /** The JSON Schema of the reply. */
  replySchema: object;
}

/** The host's own language model. Nothing that it returns is trusted. */
export interface ModelServer {
  /** Vectors of different models cannot be compared. */
  embeddingModel: string;
  /** One vector for each text, all of one length. */
  embed(texts: string[], signal: AbortSignal): Promise<number[][]>;
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
}
