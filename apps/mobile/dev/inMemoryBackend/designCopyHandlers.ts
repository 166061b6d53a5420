import { requireRecord, type Handlers } from './handler';

export const designCopyHandlers: Handlers = {
  composeDesignCopy: {
    route: 'post /design-copies',
    // Lays nothing out: a copy has the same layers, and a translation keeps every text.
    handleRequest: ({ records, body, requireUser }) => {
      requireUser();
      const { templateId, layersJson, aspect, language } = body;
      if (templateId) {
        requireRecord(records.templates.find(({ id }) => id === templateId));
      }
      const texts = layersJson.scenes.flatMap(({ id: sceneId, layers }) =>
        layers.flatMap((layer) =>
          layer.kind === 'text' ? { sceneId, layerId: layer.id, text: layer.text } : [],
        ),
      );
      return {
        layersJson: { ...layersJson, aspect, language },
        keptTexts: language === layersJson.language ? [] : texts,
      };
    },
  },
};
