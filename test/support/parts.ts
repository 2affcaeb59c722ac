/** A stack from a few words: `WN150 gate:150 WN150 TEE:run:3/4`, `REDUCER::3`. */
export const stackOf = (words) =>
  (words.match(/\S+/g) ?? []).map((word) => {
    const [code, second, other] = word.split(':');
    return Number(second)
      ? { kind: 'valve', valve: code, rating: Number(second) }
      : { kind: 'fitting', code, port: second || undefined, other };
  });
