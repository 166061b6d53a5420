import {
  listFiguresIn,
  pairTiers,
  splitConditions,
  splitLeadingGoods,
  type Condition,
} from './conditions';
import type { Deal } from './deals';
import { classifyDetails, type Details } from './details';
import { findLabels } from './labels';
import type { Offer } from './offers';
import { listRemainders, splitLeadingPerk, type Remainder } from './remainders';
import { splitVerbatim } from './splitVerbatim';
import type { Token } from './tokens';
import { isStatement, type PosterTopic } from './topics';

export type Assignment = Details & { offers: Offer[]; deals: Deal[]; conditions: Condition[] };

function applyLabel(offer: Offer, label: Remainder | undefined): Offer {
  return label ? { ...offer, label: label.words, isLabelFirst: label.start < offer.start } : offer;
}

/** Divides the words that no step has taken among the figures, the deals and the poster's details. */
export function assignRemainders(
  tokens: Token[],
  figures: Offer[],
  deals: Deal[],
  topic: PosterTopic,
): Assignment {
  const conditionalFigures = figures.filter(({ isConditional }) => isConditional);
  const clauses = listRemainders(tokens);
  // A conditional figure needs its whole clause.
  const isDivisible = isStatement(topic) || conditionalFigures.length === 0;
  const remainders = isDivisible ? splitVerbatim(tokens, clauses, isStatement(topic)) : clauses;
  if (isStatement(topic)) {
    // A figure stays in its sentence, and is also shown on its own.
    return { ...classifyDetails(remainders, topic, false), offers: figures, deals, conditions: [] };
  }
  const plainFigures = figures.filter(({ isConditional }) => !isConditional);
  const parts = remainders
    // Beside a discount, "above ₹500" without its perk would seem to limit the discount.
    .flatMap((remainder) => (plainFigures.length > 0 ? remainder : splitLeadingPerk(remainder)))
    .flatMap((remainder) => splitLeadingGoods(tokens, conditionalFigures, remainder));
  const conditional = parts.filter(
    (remainder) => listFiguresIn(conditionalFigures, remainder).length > 0,
  );
  const plain = parts.filter((remainder) => !conditional.includes(remainder));

  const tiers = pairTiers(plainFigures, conditional);
  const tieredOffers = plainFigures.map((offer) => applyLabel(offer, tiers.get(offer)));
  const dealOffers = deals.map((deal) => ({
    ...deal,
    role: 'discount' as const,
    label: deal.scope ?? [],
  }));
  const labels = findLabels([...tieredOffers, ...dealOffers], plain);
  const offers = tieredOffers.map((offer) => applyLabel(offer, labels.get(offer)));

  const labelledCount = offers.filter(({ label }) => label.length > 0).length;
  const startsWithCondition = conditional.some((remainder) => remainder === parts[0]);
  const unassigned = plain.filter((remainder) => ![...labels.values()].includes(remainder));
  return {
    ...classifyDetails(unassigned, topic, labelledCount > 1 || startsWithCondition),
    offers,
    deals: dealOffers.map((deal) => ({ ...deal, scope: labels.get(deal)?.words ?? deal.scope })),
    conditions: (tiers.size > 0 ? [] : conditional).flatMap((remainder) =>
      splitConditions(tokens, conditionalFigures, remainder),
    ),
  };
}
