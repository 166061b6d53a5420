/** The daily poster of a restaurant is an offer on this day, so sharing it asks to confirm. */
export const OFFER_DAY = new Date('2027-06-08T09:00:00+05:30');
