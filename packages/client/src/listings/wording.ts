export interface Exclusion { group: 'children' | 'benefits', phrase: string }

const BENEFITS = String.raw`(?:dss|dhss|lha|uc|universal credit|(?:housing )?benefits?(?: claimants?| tenants?)?|unemployed)`
const CHILDREN = String.raw`(?:child(?:ren)?|kids?|bab(?:y|ies)|famil(?:y|ies)|under[- ]?1[68]s?)`
/** The others in a list such as "no pets, smokers or children". */
const OTHERS = String.raw`(?:(?:pets?|dogs?|cats?|smokers?|smoking|students?|sharers?|couples?|${BENEFITS}|${CHILDREN})(?: ?[,/&] ?(?:or |and )?| or | and | nor )){0,5}`
const REFUSING = String.raw`(?:no|(?:not|un) ?suitable for|not for|(?:not|(?:do|can|wo)n?['’]t|cannot|unable to) (?:accept(?:ing)?|take|taking|consider|allow|let to))(?: any)?(?: (?:people|tenants|applicants|anyone|those) (?:on|with|claiming))?(?: young| small)?`
const REFUSED = String.raw`(?:are |is |will )?(?:not (?:be )?(?:accepted|allowed|considered|permitted|welcome)|need not apply)`
/** "No children's play area nearby" and "children welcome" turn nobody away. */
const INNOCENT = String.raw`(?!['’]s|-| (?:bathroom|room|friendly|(?:are |is )?(?:very |all |most )?(?:welcome|accepted|considered)))`

const turningAway = (group: string, only: string): RegExp =>
  new RegExp(String.raw`\b(?:${REFUSING}[ -]${OTHERS}${group}\b${INNOCENT}|${group} ${REFUSED}|${only})\b`, 'i')

const PATTERNS = {
  children: turningAway(CHILDREN, 'adults? only|child[- ]?free|childless'),
  benefits: turningAway(BENEFITS, '(?:professionals?|(?:working|employed)(?: people| tenants| applicants| couples?)?) only|must be (?:working|employed|in (?:full[- ]time )?(?:work|employment))'),
}

/** Wording that turns away children or people on benefits. It is a prompt to think again, and never stops a save. */
export const findExclusions = (text: string): Exclusion[] => (['children', 'benefits'] as const).flatMap((group) => {
  const phrase = PATTERNS[group].exec(text.replace(/[^\S\n]+/g, ' '))?.[0]
  return phrase ? [{ group, phrase }] : []
})
