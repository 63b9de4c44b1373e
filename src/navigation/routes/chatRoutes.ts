import type { RouteTable } from '@navigation/Route';
import ManualChatScreen from '@views/chat/ManualChatScreen';

export type ChatParams = {
  ManualChat:
    | { machineId?: string; modelId?: string; conversationId?: string }
    | undefined;
};

export const chatRoutes: RouteTable<ChatParams> = {
  ManualChat: { screen: ManualChatScreen, path: 'ask', module: 'manuals' },
};
