import type { RouteTable } from '@navigation/Route';

export type ChatParams = {
  ManualChat:
    | { machineId?: string; modelId?: string; conversationId?: string }
    | undefined;
};

export const chatRoutes: RouteTable<ChatParams> = {};
