import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ChatMessage, Suggestion, TemplateSummary } from '../../api/types';
import { TemplateCard } from '../../components/catalog/TemplateCard';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { getWidthForHeight } from '../../components/poster/canvasSize';
import { ListGroup } from '../../components/structure/ListRow';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { SuggestionRow } from './SuggestionRow';

const CARD_HEIGHT = 176;

type SuggestedTemplatesProps = { templates: TemplateSummary[] };

function SuggestedTemplates({ templates }: SuggestedTemplatesProps) {
  const { t } = useTranslation();
  const brand = useActiveBrandKit();
  return (
    <View className="mt-1 gap-2">
      <Text role="heading" variant="label" className="px-screenInset">
        {t('assistant.templates')}
      </Text>
      <ScrollView
        horizontal
        contentContainerClassName="gap-cardGap px-screenInset"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {templates.map((template) => (
          <TemplateCard
            key={template.id}
            template={template}
            brand={brand}
            width={getWidthForHeight(template.aspect, CARD_HEIGHT)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export type ReplyActions = {
  onApplySuggestion: (suggestion: Suggestion, templates: TemplateSummary[]) => void;
  onReport: (messageId: string) => void;
};

type ReplyProps = ReplyActions & { reply: ChatMessage };

export function Reply({ reply, onApplySuggestion, onReport }: ReplyProps) {
  const { t } = useTranslation();
  const { id, text, suggestions, templates } = reply;
  return (
    <View className="gap-2.5 py-2">
      <View className="flex-row pl-screenInset pr-2.5">
        <Text className="flex-1">{text}</Text>
        <Touchable
          aria-label={t('assistant.report')}
          className="-my-2.5 size-touch items-center justify-center"
          onPress={() => onReport(id)}
        >
          <Icon name="white-flag" size={17} color="textTertiary" />
        </Touchable>
      </View>
      {suggestions.length > 0 && (
        <View className="px-screenInset">
          <ListGroup>
            {suggestions.map((suggestion, index) => (
              <SuggestionRow
                key={index}
                suggestion={suggestion}
                onApply={() => onApplySuggestion(suggestion, templates)}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {templates.length > 0 && <SuggestedTemplates templates={templates} />}
    </View>
  );
}
