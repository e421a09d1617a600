/** The weekly rent in pence, rounded to the nearest pound. */
export const weeklyRent = (rentPcm: number): number => Math.round(rentPcm * 12 / 52 / 100) * 100
