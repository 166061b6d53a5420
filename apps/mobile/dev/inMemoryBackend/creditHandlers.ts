import type { User } from '../../src/api/types';
import { getPage, listOwned, requireRecord, type Handlers } from './handler';
import { insertLedgerEntry, storeDesign, type Records } from './records';

const LEDGER_PAGE_SIZE = 30;
const PACK_SIZES = { 'credits-20': 20, 'credits-50': 50, 'credits-150': 150 };
const PREMIUM_PERIOD_MS = 30 * 24 * 3600 * 1000;

export function getBalance(records: Records, user: User): number {
  return listOwned(records.ledgerEntries, user).reduce((sum, { delta }) => sum + delta, 0);
}

/** These handlers check no balance and no transaction id. A test refuses with `failNextCall`. */
export const creditHandlers: Handlers = {
  getCredits: {
    route: 'get /credits',
    handleRequest: ({ records, requireUser, query: { cursor } }) => {
      const user = requireUser();
      const page = getPage(listOwned(records.ledgerEntries, user), cursor, LEDGER_PAGE_SIZE);
      return { ...page, balance: getBalance(records, user) };
    },
  },
  verifyPurchase: {
    route: 'post /purchases/verify',
    handleRequest: ({ records, requireUser, body: { productId, storeTransactionId } }) => {
      const user = requireUser();
      if (records.purchases.some((stored) => stored.storeTransactionId === storeTransactionId)) {
        return { status: 'duplicate', balance: getBalance(records, user), user };
      }
      records.purchases.push({ userId: user.id, productId, storeTransactionId });
      if (productId === 'premium-monthly') {
        user.isPremium = true;
        user.premiumUntil = new Date(Date.now() + PREMIUM_PERIOD_MS).toISOString();
      } else {
        insertLedgerEntry(records, user, {
          delta: PACK_SIZES[productId],
          reason: 'purchase',
          productId,
        });
      }
      return { status: 'credited', balance: getBalance(records, user), user };
    },
  },
  unlockTemplate: {
    route: 'post /templates/{id}/unlock',
    handleRequest: ({ records, requireUser, path, body }) => {
      const user = requireUser();
      const { designId, brandKitId = user.defaultBrandKitId } = body;
      const storedDesign = listOwned(records.designs, user).find(({ id }) => id === designId);
      if (storedDesign) {
        const { changeSequence, ...design } = storedDesign;
        return { design, balance: getBalance(records, user) };
      }
      const template = requireRecord(records.templates.find(({ id }) => id === path.id));
      if (template.creditCost > 0 && !user.isPremium) {
        insertLedgerEntry(records, user, {
          delta: -template.creditCost,
          reason: 'premium_template',
          refId: designId,
          description: template.title,
        });
      }
      const design = storeDesign(records, user, {
        id: designId,
        brandKitId,
        templateId: template.id,
        source: 'template',
        type: template.type,
        title: template.title,
        layersJson: template.layersJson,
        musicTrackId: null,
        updatedAt: new Date().toISOString(),
      });
      return { design, balance: getBalance(records, user) };
    },
  },
};
