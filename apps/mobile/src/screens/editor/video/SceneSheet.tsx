import { canAddScene, canRemoveScene, DOCUMENT_LIMITS } from '@toran/design';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { ListGroup, ListRow } from '../../../components/structure/ListRow';
import { useEditor } from '../useEditor';
import type { SceneActions } from './useSceneActions';

type SceneOption = {
  name: 'edit' | 'duplicate' | 'moveEarlier' | 'moveLater' | 'delete';
  icon: IconName;
  isAvailable: boolean;
  apply: () => void;
};

type SceneSheetProps = {
  isOpen: boolean;
  actions: SceneActions;
  onEdit: () => void;
  onClose: () => void;
};

export function SceneSheet({ isOpen, actions, onEdit, onClose }: SceneSheetProps) {
  const { t } = useTranslation();
  const document = useEditor((state) => state.design.layersJson);
  const number = useEditor((state) => state.sceneIndex + 1);
  const total = document.scenes.length;
  const canAdd = canAddScene(document);
  const canRemove = canRemoveScene(document);
  const { duplicateSelectedScene, moveSelectedScene, removeSelectedScene } = actions;
  const options: SceneOption[] = [
    { name: 'edit', icon: 'edit-pencil', isAvailable: true, apply: onEdit },
    { name: 'duplicate', icon: 'copy', isAvailable: canAdd, apply: duplicateSelectedScene },
    {
      name: 'moveEarlier',
      icon: 'arrow-left',
      isAvailable: number > 1,
      apply: () => moveSelectedScene(-1),
    },
    {
      name: 'moveLater',
      icon: 'arrow-right',
      isAvailable: number < total,
      apply: () => moveSelectedScene(1),
    },
    { name: 'delete', icon: 'trash', isAvailable: canRemove, apply: removeSelectedScene },
  ];

  function selectOption({ apply }: SceneOption): void {
    // A second tap during the closing animation would act on another scene.
    if (isOpen) {
      onClose();
      apply();
    }
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('video.scenes.position', { number, total })}
      onClose={onClose}
    >
      <ListGroup>
        {options
          .filter((option) => option.isAvailable)
          .map((option) => (
            <ListRow
              key={option.name}
              icon={option.icon}
              label={t(`video.scenes.${option.name}`)}
              isDestructive={option.name === 'delete'}
              onPress={() => selectOption(option)}
            />
          ))}
      </ListGroup>
      {!(canAdd && canRemove) && (
        <Text variant="detail" color="textSecondary" className="mt-3 px-1">
          {canAdd
            ? t('video.scenes.minimum')
            : t('video.scenes.maximum', { limit: DOCUMENT_LIMITS.sceneCount })}
        </Text>
      )}
    </BottomSheet>
  );
}
