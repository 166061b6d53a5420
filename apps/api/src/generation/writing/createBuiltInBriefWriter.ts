import { getCopy, type Content } from '../../catalog/content/loadContent';
import { tokenize } from '../../catalog/search/tokenize';
import type { BriefWriter, Wording } from '../posterBrief';

export function createBuiltInBriefWriter(content: Content): BriefWriter {
  return {
    writeBrief({ prompt, language }) {
      const words = tokenize(prompt);
      const occasion = content.occasions.find(({ name }) =>
        Object.values(name).some((text) => tokenize(text).every((word) => words.includes(word))),
      );
      const figures = (prompt.match(/\d+ ?%|(?<=₹|rs\.? ?)\d+/gi) ?? []).map((text) =>
        text.endsWith('%')
          ? ({ role: 'discount', text } as const)
          : ({ role: 'price', text: `₹${text}` } as const),
      );
      const [offer, ...extraOffers] = figures;
      const contentType = offer || !occasion ? 'offer' : 'festival-greeting';
      const wordings = Object.values(content.messages)
        .filter((message) => message.contentType === contentType)
        .filter((message) => message.categoryId === 'general')
        .filter((message) => message.occasionId === (occasion?.id ?? null))
        .map((message): Wording => ({
          copy: {
            headline: getCopy(content, message.id, language).headline,
            offer,
            items: [],
            itemPrices: [],
          },
          factFields: offer ? ['offer'] : [],
          extraOffers,
          notes: [],
        }));
      return Promise.resolve({
        contentType,
        occasionId: occasion?.id ?? null,
        heroIds: [],
        wordings,
        designHints: { colors: [], style: null },
      });
    },
  };
}
