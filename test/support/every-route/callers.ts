/** Makes a valid call for someone who is not signed in. `more` is whatever else `toRequest` takes. */
export const anyone = (input = {}, more = {}) => ({ input, headers: {}, ...more });

export const callerFor =
  ({ accessToken }) =>
  (input = {}, { headers, ...more } = {}) =>
    anyone(input, { ...more, headers: { authorization: `Bearer ${accessToken}`, ...headers } });
