export const isSequel = (fact: string): boolean => /^(?:He|She|It|They)\b/.test(fact);
