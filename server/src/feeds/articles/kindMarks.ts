import type { ArticleKind } from '../../storage/schema/articles.ts';

interface KindMarks {
  kind: Exclude<ArticleKind, 'news'>;
  /** Matches the whole of a folder or category name, in lower case with spaces. */
  section: RegExp;
  /** Names that news is also tagged with, so they count only as a folder or the sole category. */
  folder?: RegExp;
  title: RegExp[];
  text: RegExp[];
  path?: RegExp;
  byline?: RegExp;
  /** Text that shows a mark in the title to be the subject of the news. */
  subject?: RegExp;
}

const exactly = (...names: string[]): RegExp => new RegExp(`^(${names.join('|')})$`);

/** "Opinion: …", "[Opinion] …", "… | Opinion" and the like, but not the word inside a headline. */
function label(...names: string[]): RegExp {
  const name = `(${names.join('|')})`;
  return new RegExp(`^${name} ?(:|\\||[–—]| - )|[[(]${name}[\\])]|(\\||[–—]| -|:) ?${name}$`, 'i');
}

const OPINION: KindMarks = {
  kind: 'opinion',
  section: exactly(
    '([a-z]+ ){0,2}(?<!(public|court|legal|advisory|second) )opinions?',
    '(opinions?|comment|commentary) (and )?(analysis|columns?|editorials?|pieces?)',
    'comment|commentisfree|comment is free|commentary|commentaries|commentators',
    'op ?eds?( [a-z]+)?|editorials?|guest (columns?|essays?|voices?)|columns?|columnists?',
    'letters|letters? to (the )?editor|readers letters',
    'voices|viewpoints?|perspectives?|(news )?analysis|satire|first person'
  ),
  folder: exactly('views|essays?|ideas|thepoint|cartoons?|humou?r'),
  title: [
    label(
      '(guest |reader )?(opinion|comment|commentary|column|essay|viewpoint)',
      'op-?ed|editorial|(news )?analysis|perspective|cartoon|satire',
      '(our|my) (view|take|turn)|first person|sketch|breakingviews|lex|the memo'
    ),
    /^letters?( to the editor)? ?[:|]|^letters to the editor|\| (brief )?letters?$/i,
    /^The [\w ]{2,30} view on /,
    /^(COLUMN|ANALYSIS|BREAKINGVIEWS|Column|Analysis|Breakingviews)-\p{Lu}/u,
    /\b(OPINION|COMMENT|EDITORIAL|SKETCH|SAYS):/,
    /, writes \p{Lu}/u,
  ],
  text: [
    /^(opinion|comment|commentary|editorial|analysis|op-?ed) ?[:|–—]/i,
    /\b(views|opinions) expressed (here |in this \w+ )?(are|do not|belong|by contributors)/i,
    /^The (writer|author) is an? |\bis an? (\p{Lu}\w+ ){0,3}(opinion )?columnist( (for|at) [\w ]+)?\.?$/mu,
    /^.{0,300}, (writes|argues) \p{Lu}[\p{L}'’-]+ \p{Lu}[\p{L}'’ -]+\.?(\n|$)/u,
  ],
  path: /\/(opinion(?!-polls?)|editorial(?!-(staff|director))|op-?ed|commentary|letters-to-the-editor)-[^/]*\/?$/,
  byline: /\b(editorial board|editorials?$|columnist|opinion|commentary|letters)\b/i,
};

const ADVERTISING: KindMarks = {
  kind: 'advertising',
  section: exactly(
    '(sponsored|paid|partner|branded|promoted) ?(content|posts?|stor(y|ies)|articles?|features?)',
    'sponsored|promoted|advertorials?|advertisement|brand ?(studio|voice|connect|hub)',
    'press ?releases?|pr ?newswire|globe ?newswire|business ?wire',
    '(good|best|daily) deals|(buyers|buying|gift) guides?|betting tips'
  ),
  folder: exactly('coupons?|shopping|select|recommended|thefilter|indybest|underscored'),
  title: [
    label('sponsored( content| post)?|advertorial|advertisement|promoted|ad|paid (post|content)'),
    label('partner content|press release|deals? of the day|deal alert'),
    /\b(promo|coupon|discount|voucher|bonus) codes?\b|\bgift (guide|ideas)\b|\bfree bets\b/i,
    /\b(black friday|cyber monday|cyber week|prime day)\b.*\bdeals?\b|\bdeals?\b.*\b(black friday|cyber monday|cyber week|prime day)\b/i,
    /\b(get|save|take|up to|is|are|now) (\d+%|[$£€]\d+) off\b|^(The )?(\d{1,3} )?(best|great) .{0,30}\bdeals\b/i,
    /^(The )?(\d{1,3}|best) (\S+ ){0,2}gifts\b/i,
    /\b(lowest|best) price (ever|yet|of the year)\b|\bon sale for (just|only)\b/i,
  ],
  text: [
    /^(sponsored( content| post)?|advertorial|paid (post|content)|partner content) ?([:|–—.]|$)/im,
    /^(Sponsored by|Paid for by|Brought to you by) |\bThis (article|post|content) (is|was) (sponsored|paid for)/,
  ],
  // Wire services file mergers under /markets/deals.
  path: /^\/(deals|offers)\//,
  byline: /\b(sponsored|advertorial|brand studio|partner content|pr ?newswire|business wire)\b/i,
};

const REVIEW: KindMarks = {
  kind: 'review',
  section: exactly(
    '((book|film|movie|tv|music|album|game|theatre|theater|restaurant|car|product|tech) )?reviews?'
  ),
  title: [
    label('((book|film|movie|tv|music|album|game|theatre|theater|restaurant) )?review|hands-on'),
    // "Spending review: …" and "Minister orders review – …" are news.
    /(?<!\b(spending|judicial|independent|pay|defen[cs]e|policy|safety|security|strategic|government|official|internal|external|case|budget|rates?|tax|police|public|urgent|annual|boundary|peer|death|care|laws?|an?|the|for|of|in|to|under|after|orders?|launch(es)?|announces?|faces?|demands?|seeks?|urges?)) review ?(:|[–—]| - )/i,
    /^(The )?(\d{1,3} )?(best|worst|greatest) .{0,60}(\b(of|for|in) 20\d\d\b|\(20\d\d\)|\b(ranked|tested|reviewed|to buy)\b)/i,
    /^(The )?\d{1,3} (of the )?(best|worst|greatest)\b|\btried and tested\b|^(I|We) (tried|tested) |★/i,
  ],
  text: [/★{2}/],
  subject: /\b(an?|the) (?!(full|rest|first|rave) )(\S+ ){0,2}review\b/i,
};

const LIVE: KindMarks = {
  kind: 'live',
  section: exactly('live ?blogs?|live (news|updates|coverage)|minute by minute'),
  folder: exactly('live'),
  title: [
    label('live|watch live|(\\w+ ){1,2}(politics|business|news) live|(politics|business) live'),
    /\blive[ -]?(blog|updates?|briefing|scores?|coverage:|results:)|\b(as it happened|latest updates)\b/i,
    /(?<!\b(to|go|goes|went|they|we|you|i|night|will|can)) live ?[:|]/i,
    / LIVE\b(?! [A-Za-z])(?<=\p{Ll}.*)/u,
  ],
  text: [/^(This (live )?blog (is|has) (now )?closed|Follow (along for )?live\b)/i],
  path: /(^|[/-])live-?(blog|updates|scores?|latest)([/-]|$)/,
};

const FEATURE: KindMarks = {
  kind: 'feature',
  section: exactly('quiz|quizzes|puzzles|crosswords?|horoscopes?|recipes?'),
  folder: exactly(
    'videos?|video clips|av|watch|player|iplayer|sounds|audio|podcasts?|programs?|programmes',
    'galler(y|ies)|photos|pictures?|in pictures|slideshows?|(picture|photo) of the day',
    'newsletters?|briefing|astrology|lifeandstyle|advice|relationships|travel guides?'
  ),
  title: [
    label('watch|video|listen|audio|podcast|transcript|full text|photos|gallery|quiz|newsletter'),
    label('in (pictures|photos|charts)|recipes?|explainer|q&a|revisited|tv tonight|the papers'),
    label('firstft|first thing|morning (rundown|mail|bid)|afternoon update|market talk'),
    /\b(news|weekly|daily|friday|saturday|sunday|christmas|pub|our|this) quiz\b|\bquiz(:| of the)/i,
    /\b(crossword|sudoku|wordle|horoscopes?)\b.{0,30}(\bno\b|\d|today|hints?|answers?)|^(daily |your )?horoscopes?\b/i,
    /\b((mon|tues|wednes|thurs|fri|satur|sun)day|morning|evening|daily|war) (briefing|digest|catch-up)( ?[:|–]|$)/i,
    /\b(round-?up|newsletter|podcast) ?[:|]|\b(news|weekly) round-?up\b|\bnews in brief\b|\blist of key events\b/i,
    /\b(week|day|year) in (pictures|photos|review)\b|\b(photos|pictures) of the (day|week|year)\b/i,
    /['’]s recipes? (for|–)|\b(more|today['’]s) top (headlines|stories)$|\p{Ll} obituary$/u,
    /^(how|where|what) to (watch|stream|read|cook|buy|make)\b|^(\d+|five|seven|ten) things\b/i,
  ],
  text: [/^Welcome to .{0,80}newsletter/i],
};

/** The first kind with a matching mark wins. */
export const KIND_MARKS = [OPINION, ADVERTISING, LIVE, REVIEW, FEATURE];
