/** Where a speaker would breathe, from the most natural place to the last resort. */
const BREAKS = [
  /(?<=[.;:!?]["”’]?) /g,
  /(?<=,["”’]?) /g,
  / (?=(?:and|but|after|before|because|while|when|where|which|who|that|as|following) )/g,
  / (?=(?:in|on|at|for|with|from|to|by|over) )/g,
  / /g,
];

/** Splits a long sentence into parts of at most `longest` characters, none of them a scrap. */
export function splitIntoBreaths(sentence: string, longest: number): string[] {
  if (sentence.length <= longest) return [sentence];
  const middle = Math.floor(sentence.length / 2);
  const offCentre = (index: number): number => Math.abs(index - middle);
  const [cut = middle] = BREAKS.flatMap((place) =>
    [...sentence.matchAll(place)]
      .map((match) => match.index)
      .filter((index) => offCentre(index) < sentence.length / 3)
      .sort((a, b) => offCentre(a) - offCentre(b))
  );
  return [sentence.slice(0, cut), sentence.slice(cut).trimStart()].flatMap((part) =>
    splitIntoBreaths(part, longest)
  );
}
