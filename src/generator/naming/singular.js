// The singular of a word, but only where that is surely a word: a class named
// `Canvas` is merely plain, while `Canva` or `Metadatum` is wrong.

import pluralize from "pluralize";

const PLURAL_WITHOUT_S =
  /(?:children|people|women)$|^(?:men|feet|teeth|mice|geese)$/;

/** Plurals that pluralize gets wrong, or that {@link NOT_A_PLURAL} would catch. */
const EXCEPTIONS = [
  [
    /((?:^|[^aeo])ache|niche|cliche|quiche|fiche|tranche|avalanche|brioche)s$/,
    "$1",
  ],
  [
    /((?:cook|calor|mov|self|zomb|rook|book|hood|smooth|brown|vegg|goal|good|newb|freeb|bean|ind|sort|prair|aunt|cabb)ie)s$/,
    "$1",
  ],
  [/(excuse|fuse|muse|reuse|misuse|ruse)s$/, "$1"],
  [/(canvas|lens|bias|iris|virus|chorus|walrus)es$/, "$1"],
  [/(menu|emoji|wiki)s$|^(sku|[cg]pu|guru|api|ur[il]|kpi|poi|taxi)s$/, "$1$2"],
  [/^(pdf|png|svg|csv|nft|sdk|vm|db|tx|txn|msg|pkg|cmd|cfg)s$/, "$1"],
  [/^axes$/, "axis"],
];

const NOT_A_PLURAL = new RegExp(
  [
    "^.?s$",
    "^[^aeiouy]+$",
    "\\ds$",
    "(?:ss|us|is|series|species|news)$",
    "(?:canv|ali|atl|^bi|^g|^h|^w|christm|tex|kans|^sa|^pa|^ia|where)as$",
    "^(?:i|mac|tv|watch|ipad|cent|p|q|s|t|d|cha|cosm|eth|bi|kud)os$",
    "(?:phys|econom|polit|logist|analyt|mathemat|eth|electron|robot|genet)ics$",
    "^(?:aws|cors|lens|res|sys|abs|yes|its|ecs|eks|ses|aes|ups|usps|always|means|odds|does|kubernetes|postgres|jenkins|sometimes|thanks|clothes|goods|overseas)$",
    "js$",
  ].join("|"),
);

/**
 * @param {string} word One ASCII word, in any letter case.
 * @returns {string} Its singular or itself; the letter case is not kept.
 */
export function singular(word) {
  if (/^[A-Z]{2,}s$/.test(word)) return word.slice(0, -1);

  const lower = word.toLowerCase();
  if (!lower.endsWith("s") && !PLURAL_WITHOUT_S.test(lower)) return lower;
  const exception = EXCEPTIONS.findLast(([pattern]) => pattern.test(lower));
  if (exception) return lower.replace(...exception);
  return NOT_A_PLURAL.test(lower) ? lower : pluralize.singular(lower);
}
