import { sql } from 'drizzle-orm';
import { updateUser } from '../src/persistence/users';

/** Adds rows without a document in one statement, for tests of the limit on designs. */
export function insertBlankDesigns(database, userId, count) {
  return database.execute(sql`
    insert into designs (id, user_id, source, type, title, updated_at, change_sequence)
    select gen_random_uuid(), ${userId}, 'blank', 'poster', 'Offer', now(), 0
    from generate_series(1, ${count}::integer)`);
}

export function expirePremium(database, userId) {
  return updateUser(database, userId, { premiumUntil: '2020-01-01T00:00:00.000Z' });
}
