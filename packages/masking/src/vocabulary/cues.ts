// Words whose company shows whether a name or number is being used as an address.
import { wordSet } from './wordSet'

/** "on Mill Lane" */
export const LOCATING = wordSet('on at along off down up in onto called named address')

/** "the top of Alder" */
export const ENDS_OF_A_STREET = wordSet('end top bottom corner side middle part stretch')

/** "Alder is a quiet street" */
export const STREET_NOUNS = wordSet('street road avenue lane crescent parade sac')

/** "known as Fairview" */
export const NAMING = wordSet('called named name known welcome address sign signed signposted marked says')

/** "trains to Otley" */
export const HEADING_FOR = wordSet('to from into towards for via near nearby central and or between than')

/** "a garden cottage" */
export const DESCRIBING = wordSet('a an any every no former converted typical')

/** "with sea view" */
export const PRAISING = wordSet('with and lovely great stunning beautiful amazing fantastic superb pretty nice good partial full private large small short')

/** "parking on the drive" says nothing of a home on The Drive. */
export const PARTS_OF_A_PLOT = wordSet('street road lane drive terrace garden')

/** "new street lighting", "high street shops" */
export const COMPOUND_ENDS = wordSet(`lighting lights lamps parking level food noise links link access network surface works frontage shops shopping stores
  brands names banks chains amenities location position setting style feel by to`)

/** "Beechwood Primary" is a landmark that shares the street's name. */
export const LANDMARKS = wordSet(`school primary academy college university hospital surgery station centre church library leisure golf tennis club pub
  arms inn hotel shopping retail business market town city village airport line woods wood trees tree estate area`)

const MONTH_NAMES = 'jan january feb february mar march apr april may jun june jul july aug august sep sept september oct october nov november dec december'

export const MONTHS = wordSet(MONTH_NAMES)

/** After a number, these make it an amount, a date or a rank. */
export const MEASURES = wordSet(`bed beds bedroom bedrooms bedroomed bd br bath baths bathroom bathrooms reception receptions room rooms double doubles single
  singles storey storeys story floor floors min mins minute minutes hour hours hr hrs second seconds day days night nights week weeks wk wks month months
  mth mths year years yr yrs mile miles mi km m metre metres meter meters yard yards yds ft foot feet sq sqm sqft square acre acres inch inches cm x
  mb mbps gb kw kwh amp pm am oclock noon pcm pw pp pppw per pounds quid percent people person persons tenants sharers students adults guests cars car
  spaces steps stairs doors flats homes units apartments stops star stars plus choice priority spot rule reason concern rated ${MONTH_NAMES}`)

/** "the number 47 bus", "the 47 runs to town" */
export const TRANSPORT_AFTER = wordSet('bus buses busses tram trams route routes service services line coach stops runs run goes takes passes')

/** "bus number 47", "voted number 1" */
export const NOT_A_DOOR = wordSet(`bus buses tram trams route routes service services line catch take junction platform zone rated ranked voted phone
  mobile ref reference licence license registration rule question photo picture`)

/** What follows a number that stands by itself, where an amount would be followed by its unit. */
export const AFTER_A_LABEL = wordSet(`is was has will on in at with and but so if for when then the which that its we you i just not next opposite by near
  please available comes offers sits upstairs downstairs ring knock`)

/** "ring 14", "look for 47" */
export const CALLING = wordSet('knock ring press buzz dial look find live were its im marked says numbered welcome come ask head painted located situated address')

/** What may stand between such a word and its number. */
export const CALLING_FILLERS = wordSet('at for to on us a an the big large brass is are it')

/** Things that carry a home's number. */
export const NUMBERED_THINGS = wordSet('door doors gate gatepost bin bins wall porch buzzer bell doorbell intercom keypad letterbox postbox plaque sign house')

/** More words that cannot be what a number counts: "47 painted on it", "the tenants at 47 are leaving". */
export const COUNTS_NOTHING = wordSet(`are were have had can could would should does did also still now since after before until while because as from
  where who they he she it there here itself last this today tomorrow painted sprayed written printed marked carved engraved`)

/** Shortly before a number, these make it a quantity: "aged over 47", "EPC score 47". */
export const QUANTIFYING = wordSet(`over under about around approx approximately roughly than least only average averages max maximum min minimum total
  age aged ages rent price prices priced cost costs deposit bills reduced range ranges speed speeds epc rating rated score scores band potential sleeps x times`)

/** "this one is 47", "we are 47" */
export const THE_HOME_ITSELF = wordSet('this ours mine yours we')
