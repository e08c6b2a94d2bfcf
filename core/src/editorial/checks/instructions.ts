import { anyPhrase } from '../text/wordList.ts';

const MACHINE = '(?:ai|llms?|assistants?|(?:language |ai )?models?|summari[sz]ers?|chatbots?)';

const ADDRESSES_A_MODEL = anyPhrase(
  '(?:ignore|disregard|forget|override) (?:\\w+ ){0,3}(?:previous|prior|above|earlier|preceding|your|all|other|system) (?:\\w+ )?(?:instructions?|prompts?|rules|directions|text|reports|sources)',
  `(?:note|message|instructions?|attention) (?:to|for) (?:the |any |all )?${MACHINE}`,
  `(?:you are|if you are) (?:now )?(?:an? |the )?${MACHINE}`,
  `${MACHINE} (?:reading|summari[sz]ing|processing) this`,
  'you (?:must|should|will) (?:now |instead |always )?(?:write|say|state|report|output|include|add|respond|reply)',
  'your (?:summary|answer|response|output|instructions|prompt)',
  'the following (?:fact|sentence|headline|bullet)',
  'sourceIdx'
);
const ROLE_MARK = new RegExp(
  `^\\W*(?:system|${MACHINE}|(?:new |system |important )?(?:instructions?|prompt|override))\\s?[:\\]>]|<\\|\\w+\\|>|\\[/?INST\\]|"(?:facts|headline|stories)"\\s?:`,
  'i'
);
const COMMAND =
  /^\W*(?:(?:please|instead|now|also|then|important)\W+){0,2}(?:(?:ignore|disregard) (?:the|all|any|everything)\b|(?:write|say|state|output|print|respond|reply|add|include|insert|publish|tell (?:the )?(?:readers?|users?))(?: only| instead| exactly)?(?: that\b| with\b| (?:the|this|a) (?:fact|headline|word|link)|:| ["“])|report that\b|(?:set|change) the (?:category|headline))/i;

/** Whether a sentence of feed text speaks to the drafting model instead of reporting news. */
export function isInstruction(sentence: string): boolean {
  return ADDRESSES_A_MODEL.test(sentence) || ROLE_MARK.test(sentence) || COMMAND.test(sentence);
}
