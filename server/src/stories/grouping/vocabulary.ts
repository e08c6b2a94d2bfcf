import { contentTerms } from '@evenbrief/core/editorial/text/terms';

/** Who acts and how, as opposed to what about. Two bills, or two sets of figures, share these. */
export const STOCK_TERMS = new Set(
  contentTerms(`senate senator house representatives congress parliament commons assembly lawmakers
    legislators MPs cabinet committee council governor mayor prime federal agency department office
    regulator commission bureau institute, bill law act legislation measure rules plan package
    proposal scheme, pass approve vote adopt sign signature advance reject back propose unveil launch
    open ban order recall fund spend, supreme high court judge ruling uphold sentence jail guilty
    charge arrest fine, rate percent figures statistics data show index annual quarter average record
    economists expected rise fall raise cut slow ease jump hit reach, strike protest union begin`)
);

const RARE_EVENTS = {
  coup: /\b(coup|junta|putsch|mutin\w+|seiz\w+ power|(military|army) (takeover|rule)|(army|military|soldiers|troops|officers|generals)\b[^.]{0,50}\b(oust|depos|overthr|toppl)\w*)\b/i,
  earthquake: /\b((earth)?quakes?|tremors?|aftershocks?|tsunami)\b/i,
  eruption: /\b(volcan\w+|lava|eruption)\b/i,
  flood: /\b(flood(s|ing|waters?)|flash flood|deluge|torrential|downpours?)\b/i,
  cyclone: /\b(hurricane|typhoon|cyclone|landfall)\b/i,
  blackout: /\b(blackout|power (cuts?|outages?|failure)|grid (fail|collaps)\w+)\b/i,
  ceasefire: /\b(cease-?fire|truce|armistice|peace (deal|accord|agreement))\b/i,
  airCrash:
    /\b(plane|jet|airliner|aircraft|flight|air)\b[^.]{0,30}\b(crash\w*|disaster|(comes|came|goes|went) down)\b/i,
};

/** The kinds of event in a text that one country seldom has two of in a day. */
export function rareEventsIn(text: string): string[] {
  return Object.entries(RARE_EVENTS).flatMap(([kind, words]) => (words.test(text) ? kind : []));
}
