/** `read`, with its results kept. When there are `limit` of them, all are forgotten. */
export function remembering<Result>(
  limit: number,
  read: (text: string) => Result
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= limit) results.clear();
      result = read(text);
      results.set(text, result);
    }
    return result;
  };
}
