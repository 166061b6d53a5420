import type { LanguageCode } from '@toran/design';
import type { Suggestion } from '../../schemas/assistant';
import type { Occasion, TemplateQuery } from '../../schemas/catalog';
import { fillPlaceholders } from '../writing/locale';
import type { Turn } from './answers';
import { findNextOccasion } from './calendar';
import { parseChatContext, type ChatContext, type Idea } from './chatContext';
import { detectLanguage } from './detectLanguage';
import { getIdeaFacts } from './ideaFacts';
import { getKnowledge, getLanguageName, type Knowledge } from './knowledge';
import { listLines } from './listLines';
import type { CategoryProfile } from './phrasebook';
import { readMessage } from './readMessage';
import { selectAnswer } from './selectAnswer';
import { selectResizedLines } from './selectLines';
import { listTemplateFilters } from './templateFilters';

export type ReplyRequest = {
  text: string;
  /** The `context` of the previous reply, as stored JSON. Null at the start of a chat. */
  previousContext: unknown;
  categoryId: string | null;
  /** The poster language. */
  language: LanguageCode;
  brandName: string | null;
  /** The phone's date, as `YYYY-MM-DD`. */
  date: string;
  /** Those with a date on or after `date`, soonest first. */
  upcomingOccasions: Occasion[];
};

/** As for `GET /templates`. `language` defaults to that of the request. */
export type ReplyTemplateFilter = Omit<TemplateQuery, 'cursor'>;

export type Reply = {
  text: string;
  suggestions: Suggestion[];
  /** Best first. The reply shows the first few matches of each, until it has enough templates. */
  templateFilters: ReplyTemplateFilter[];
  /** Short messages that the user can send next. */
  followUps: string[];
  /** Plain JSON, which the next request receives as `previousContext`. */
  context: unknown;
};

function createTurn(
  knowledge: Knowledge,
  request: ReplyRequest,
  context: ChatContext | null,
): Turn {
  const message = readMessage(knowledge, request.text, request.language);
  const replyLanguage = detectLanguage(
    request.text,
    [...message.tokens, ...message.cueTokens],
    context?.replyLanguage ?? request.language,
  );
  const categoryId = request.categoryId ?? 'general';
  const profile: CategoryProfile = knowledge.categoryProfiles[categoryId] ?? {
    kind: 'shop',
    headlineMessageIds: [],
  };
  const business = { ...profile, categoryId, brandName: request.brandName };
  const phrasebook = knowledge.phrasebooks[replyLanguage];
  return { knowledge, request, message, business, replyLanguage, phrasebook };
}

function listStarterChips({ phrasebook: { chips }, request, replyLanguage }: Turn): string[] {
  const festivalName = findNextOccasion(request.upcomingOccasions)?.name[replyLanguage];
  return [chips.plan, festivalName ?? [], chips.slow, chips.launch, chips.loyalty].flat();
}

function listRevisionChips(turn: Turn, idea: Idea, currentLineIds: string[]): string[] {
  const { knowledge, business, request, replyLanguage } = turn;
  const { chips } = turn.phrasebook;
  const shorterLines = selectResizedLines(
    listLines(knowledge, idea, business),
    currentLineIds,
    'shorter',
  );
  const otherLanguage =
    ([request.language, replyLanguage, 'en'] as const).find((id) => id !== idea.language) ?? 'hi';
  const language = getLanguageName(otherLanguage, replyLanguage);
  return [
    ...(shorterLines.length > 0 ? [chips.shorter] : []),
    fillPlaceholders(chips.language, { language }),
    chips.more,
  ];
}

/** Answers by rules over content/assistant/, without a model or the network. */
export function writeReply(request: ReplyRequest): Reply {
  const knowledge = getKnowledge();
  const previousContext = parseChatContext(request.previousContext);
  const turn = createTurn(knowledge, request, previousContext);
  const { replyLanguage, business } = turn;
  const { text, idea, lines } = selectAnswer(turn, previousContext?.idea ?? null);
  if (idea === null || lines.length === 0) {
    const context: ChatContext = { replyLanguage, idea };
    return {
      text,
      suggestions: [],
      templateFilters: [],
      followUps: listStarterChips(turn),
      context,
    };
  }

  const { language } = idea;
  const currentLineIds = lines.map(({ id }) => id);
  const shownLineIds = [...new Set([...idea.shownLineIds, ...currentLineIds])];
  const context: ChatContext = { replyLanguage, idea: { ...idea, currentLineIds, shownLineIds } };
  const { interpretation } = getIdeaFacts(knowledge, idea, language);
  const filters = listTemplateFilters(
    knowledge.lexicon.content,
    idea.need,
    interpretation,
    business.categoryId,
  );
  return {
    text,
    suggestions: lines.map((line) => ({ kind: line.kind, text: line.text, language })),
    templateFilters: filters.map((filter) => ({ ...filter, language })),
    followUps: listRevisionChips(turn, idea, currentLineIds),
    context,
  };
}
