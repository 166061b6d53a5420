import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { en } from '../../../i18n/en';

type ExampleCategoryId = keyof typeof en.ai.examples;

function hasExamples(categoryId: string): categoryId is ExampleCategoryId {
  return categoryId in en.ai.examples;
}

type ExamplePromptsProps = { categoryId: string; onSelect: (prompt: string) => void };

export function ExamplePrompts({ categoryId, onSelect }: ExamplePromptsProps) {
  const { t } = useTranslation();
  const exampleCategoryId = hasExamples(categoryId) ? categoryId : 'general';
  const examples = [
    t(`ai.examples.${exampleCategoryId}.first`),
    t(`ai.examples.${exampleCategoryId}.second`),
    t('ai.closureExample'),
  ];
  return (
    <ScrollView
      horizontal
      className="grow-0"
      contentContainerClassName="gap-2 px-3 pb-2"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {examples.map((example) => (
        <Touchable
          key={example}
          aria-label={t('ai.prompt.example', { example })}
          className="min-h-12 w-48 justify-center rounded-thumbnail bg-surfaceInset px-3 py-1.5"
          onPress={() => onSelect(example)}
        >
          <Text variant="caption" color="textSecondary">
            {example}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
