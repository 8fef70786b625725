/** Makes `count` calls at once. */
export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** The code with which a call was refused, or 'done'. */
export const outcome = (call) =>
  call.then(
    () => 'done',
    ({ code }) => code,
  );
