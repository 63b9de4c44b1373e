import type {
  ViewerCommand,
  ViewerReport,
} from '@models/manuals/DocumentViewerMessages';
import { onHostMessage, postToHost } from '../hostBridge';

export const report = (message: ViewerReport): void =>
  postToHost(JSON.stringify(message));

export function onCommand<Type extends ViewerCommand['type']>(
  type: Type,
  obey: (command: Extract<ViewerCommand, { type: Type }>) => void,
): void {
  handlers.set(type, obey as (command: ViewerCommand) => void);
}

const handlers = new Map<string, (command: ViewerCommand) => void>();

onHostMessage(text => {
  const command: ViewerCommand = JSON.parse(text);
  handlers.get(command.type)?.(command);
});

// This module runs first, so it also hears of a WebView that is too old to load pdf.js.
window.addEventListener('error', () => {
  if (handlers.size === 0) {
    report({ type: 'failed' });
  }
});
