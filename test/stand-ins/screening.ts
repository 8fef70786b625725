/** Wording that the rules pass over and the stand-in classifier flags, for tests of the server's own layer. */
export const ONLY_THE_SERVER_NOTICES = 'The dog is with my sister now, so nothing is keeping me.';

export function screeningStandIns() {
  return {
    riskClassifier: {
      classify: async (text) => (text.includes(ONLY_THE_SERVER_NOTICES) ? 'writer' : 'nobody'),
    },
  };
}
