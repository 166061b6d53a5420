import type { DraftContent } from '../../state/draftStore';

/** A version of the design, with the scene in which the next or previous version differs. */
type Snapshot = { design: DraftContent; sceneIndex: number };

export type History = {
  design: DraftContent;
  /** The scene that the stage shows and that the layer actions change. Always a valid index. */
  sceneIndex: number;
  undoStack: Snapshot[];
  redoStack: Snapshot[];
  /** An edit with this key extends the last undo step. */
  openStepKey: string | null;
};

const MAX_UNDO_STEPS = 100;

export function clampSceneIndex(design: DraftContent, sceneIndex: number): number {
  return Math.min(Math.max(sceneIndex, 0), design.layersJson.scenes.length - 1);
}

function buildHistory(current: Snapshot, undoStack: Snapshot[], redoStack: Snapshot[]): History {
  const { design, sceneIndex } = current;
  return {
    design,
    sceneIndex: clampSceneIndex(design, sceneIndex),
    undoStack,
    redoStack,
    openStepKey: null,
  };
}

export function createHistory(design: DraftContent): History {
  return buildHistory({ design, sceneIndex: 0 }, [], []);
}

export function commitEdit(history: History, nextDesign: DraftContent, stepKey?: string): History {
  const { design, sceneIndex, undoStack, openStepKey } = history;
  const nextUndoStack =
    stepKey === openStepKey
      ? undoStack
      : [...undoStack, { design, sceneIndex }].slice(-MAX_UNDO_STEPS);
  return {
    ...buildHistory({ design: nextDesign, sceneIndex }, nextUndoStack, []),
    openStepKey: stepKey ?? null,
  };
}

export function undoEdit(history: History): History {
  const { design, undoStack, redoStack } = history;
  const previous = undoStack.at(-1);
  return previous
    ? buildHistory(previous, undoStack.slice(0, -1), [...redoStack, { ...previous, design }])
    : history;
}

export function redoEdit(history: History): History {
  const { design, undoStack, redoStack } = history;
  const next = redoStack.at(-1);
  return next
    ? buildHistory(next, [...undoStack, { ...next, design }], redoStack.slice(0, -1))
    : history;
}
