export interface CrisisTables {
  crisisReferrals: { year: number; count: number };
}
