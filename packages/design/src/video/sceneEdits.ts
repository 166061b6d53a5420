// An edit that the limits forbid, or whose index names no scene, returns `document` itself.
import { DOCUMENT_LIMITS, type DesignDocument, type Scene } from '../document/document';
import { getVideoDuration, setVideoDuration } from './duration';

const NEW_SCENE_DURATION_SEC = 4;

/** The other scenes keep their durations, as far as a total of whole seconds in range allows. */
function replaceScenes(document: DesignDocument, scenes: Scene[]): DesignDocument {
  const edited = { ...document, scenes: scenes as DesignDocument['scenes'] };
  return setVideoDuration(edited, getVideoDuration(edited));
}

export function canAddScene(document: DesignDocument): boolean {
  return document.scenes.length < DOCUMENT_LIMITS.sceneCount;
}

export function canRemoveScene(document: DesignDocument): boolean {
  return document.scenes.length > 1;
}

/** Inserts `scene` so that it has `index`. Its id must be new to `document`. */
export function addScene(document: DesignDocument, scene: Scene, index: number): DesignDocument {
  if (!canAddScene(document)) {
    return document;
  }
  const scenes = [...document.scenes];
  scenes.splice(index, 0, { ...scene, durationSec: scene.durationSec ?? NEW_SCENE_DURATION_SEC });
  return replaceScenes(document, scenes);
}

/** Inserts a copy with the id `sceneId` after the scene at `index`. */
export function duplicateScene(
  document: DesignDocument,
  index: number,
  sceneId: string,
): DesignDocument {
  const scene = document.scenes[index];
  return scene ? addScene(document, { ...scene, id: sceneId }, index + 1) : document;
}

export function moveScene(
  document: DesignDocument,
  fromIndex: number,
  toIndex: number,
): DesignDocument {
  const scene = document.scenes[fromIndex];
  if (!scene || !document.scenes[toIndex] || fromIndex === toIndex) {
    return document;
  }
  const scenes = document.scenes.filter((_, index) => index !== fromIndex);
  scenes.splice(toIndex, 0, scene);
  return { ...document, scenes: scenes as DesignDocument['scenes'] };
}

export function removeScene(document: DesignDocument, index: number): DesignDocument {
  if (!canRemoveScene(document) || !document.scenes[index]) {
    return document;
  }
  return replaceScenes(
    document,
    document.scenes.filter((_, sceneIndex) => sceneIndex !== index),
  );
}
