import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useServices, useUserSession } from '@context/ServicesContext';
import { Refusal } from '@models/common/Refusal';
import {
  fitPicture,
  type Shape,
  type ShapeGeometry,
  type ShapeKind,
  type Size,
  type Stroke,
} from '@models/remote/Annotation';
import type { ArSession } from '@models/remote/ArSession';
import {
  type Board,
  getNextRevision,
  MAX_SHAPES_PER_SIDE,
} from '@models/remote/Board';
import { addCallFrame } from '@models/remote/RemoteOperations';
import { sendMessage } from '@models/tickets/TicketOperations';
import { frameCapture } from '@services/device/call/frameCapture';
import { buildTimestampName } from '@services/device/pickedFiles';
import { newId } from '@services/server/api';
import { useTask } from '@viewmodels/common/OperationViewModel';
import type { ActiveCall } from './ActiveCallViewModel';

const MAX_FRAME_SIZE = { width: 1280, height: 1280 };

export interface BoardTools {
  /** For the view that holds only the video. */
  videoRef: RefObject<View | null>;
  /** For the view that holds the picture and its shapes. */
  pictureRef: RefObject<View | null>;
  /** Null while there is no picture. */
  aspectRatio: number | null;
  tool: ShapeKind;
  canUndo: boolean;
  /** The frozen frame has been saved as it is now. */
  isSaved: boolean;
  busy: boolean;
  error: string | undefined;
  selectTool(tool: ShapeKind): void;
  addShape(geometry: ShapeGeometry): void;
  undoShape(): void;
  clearShapes(): void;
  toggleFreeze(): void;
  saveFrame(): void;
}

export function useBoardTools(
  { id: sessionId, ticketId }: ArSession,
  { board, side, video, changeBoard }: ActiveCall,
  buildStrokes: (shapes: Shape[], size: Size) => Stroke[],
): BoardTools {
  const { api, clock } = useServices();
  const { outbox, unsent } = useUserSession();
  const videoRef = useRef<View>(null);
  const pictureRef = useRef<View>(null);
  const [tool, selectTool] = useState<ShapeKind>('circle');
  const [savedBoard, setSavedBoard] = useState<Board | null>(null);
  const aspectRatio = (board.frame ?? video)?.aspectRatio ?? null;
  const ownShapes = board.shapes.filter(shape => shape.side === side);

  const addShapes = (drafts: Omit<Shape, 'id'>[]): void =>
    changeBoard(({ revision }) => ({
      type: 'add',
      revision,
      shapes: drafts.map(draft => ({ ...draft, id: newId() })),
    }));

  const removeShapes = (shapes: Shape[]): void =>
    changeBoard(() => ({
      type: 'remove',
      shapeIds: shapes.map(({ id }) => id),
    }));

  const replaceFrame = (frame: Board['frame']): void =>
    changeBoard(current => ({
      type: 'replace',
      board: {
        revision: getNextRevision(current, side),
        frame,
        shapes: [],
      },
    }));

  function prepareCapture(view: View | null): { view: View; size: Size } {
    if (!view || !aspectRatio) {
      throw new Refusal('unexpected');
    }
    return {
      view,
      size: fitPicture(MAX_FRAME_SIZE, aspectRatio),
    };
  }

  async function freezeVideo(): Promise<void> {
    const { view, size } = prepareCapture(videoRef.current);
    const jpegBase64 = await frameCapture.captureVideo(view, size);
    replaceFrame({ jpegBase64, aspectRatio: size.width / size.height });
    // Copies under new ids, so that an undo which crosses the freeze removes them on neither side.
    addShapes(board.shapes);
  }

  async function queueFrame(): Promise<void> {
    const { view, size } = prepareCapture(pictureRef.current);
    const file = await frameCapture.exportFrame(view, {
      name: `${buildTimestampName(clock.now())}.jpg`,
      size,
      strokes: buildStrokes(board.shapes, size),
    });
    const messageId = newId();
    await api.call(addCallFrame, { sessionId, messageId });
    const queuedFile = await unsent.keepFile({ ...file, key: newId() });
    await outbox.add(sendMessage, {
      id: messageId,
      lane: ticketId,
      payload: {
        ticketId,
        messageId,
        body: '',
        attachmentKeys: [queuedFile.key],
      },
      files: [queuedFile],
    });
    setSavedBoard(board);
  }

  const { run, busy, error } = useTask((step: () => Promise<void>) => step());
  return {
    videoRef,
    pictureRef,
    aspectRatio,
    tool,
    canUndo: ownShapes.length > 0,
    isSaved: savedBoard === board,
    busy,
    error,
    selectTool,
    addShape(geometry) {
      if (ownShapes.length >= MAX_SHAPES_PER_SIDE) {
        removeShapes(ownShapes.slice(0, 1));
      }
      addShapes([{ ...geometry, side }]);
    },
    undoShape: () => removeShapes(ownShapes.slice(-1)),
    clearShapes: () => removeShapes(board.shapes),
    toggleFreeze: () => (board.frame ? replaceFrame(null) : run(freezeVideo)),
    saveFrame: () => run(queueFrame),
  };
}
