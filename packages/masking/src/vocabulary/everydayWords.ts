import { wordSet } from './wordSet'

const EVERYDAY = wordSet(`
  a about above all also an and any are as at available be beside by can for from has have here in is it its just near new next no not now of off on
  one only opposite or our out over so the this to too two very we with you your please call yes ok
  north south east west northern southern upper lower middle central centre top bottom front back rear side end corner inner outer main high low
  first second third great little long short broad wide narrow old big small large grand royal common private public open fair pleasant
  red white black blue green grey brown silver golden gold orange sunny sun spring summer winter autumn may march
  park garden field meadow wood woodland forest heath moor hill valley vale river riverside brook stream lake pond pool water waterside well sea
  beach bay coast cliff shore harbour marina marine dock quay wharf canal bridge ferry lock marsh bank mount mountain rock stone sand island orchard grove
  church chapel abbey priory temple cathedral castle manor hall palace tower mill farm barn stable granary dairy forge lodge cottage house home
  bungalow villa coach gate gatehouse farmhouse greenhouse warehouse townhouse courtyard yard court studio loft annexe nest retreat haven cabin
  school college university academy library hospital museum theatre market station railway tram bus airport post office factory works brewery
  bakery nursery shop store pub inn hotel club gym cafe restaurant town city village country county union commercial exchange
  road street avenue lane drive driveway hallway walkway pathway motorway close crescent terrace place square walk way row parade view rise cross
  approach mews point heights chase link ring circular quarter green prospect paradise hope victory mid fore
  king queen prince princess duke oak pine maple beech ash walnut cherry apple holly ivy rose lime willow birch tree flower
  bed bedroom bath bathroom kitchen lounge living dining diner room flat apartment property floor door window wall roof stairs lift balcony patio
  garage parking shed storage shower double single twin master ensuite spare space family student professional couple tenant landlord pet dog cat
  smoker smoking children bill rent deposit fee tax council gas electric heating broadband wifi fibre furnished unfurnished included inclusive
  clean bright modern quiet cosy warm light airy spacious lovely nice good safe secure friendly tidy fresh smart stylish beautiful stunning
  charming perfect ideal cheap luxury comfortable homely peaceful period detached semi terraced refurbished decorated welcome considered allowed
  let move live work relax enjoy eat sleep play love book viewing today soon ready area location local transport month week year free
  mon tue wed thu thur fri sat marketplace
  victorian georgian edwardian dark older other part mile full fully hot cold fast dry best must see
`)

/** Whether a word turns up in listings for its ordinary meaning, so that seeing it says little by itself. */
export const isEveryday = (word: string): boolean => EVERYDAY.has(word) || (word.endsWith('s') && EVERYDAY.has(word.slice(0, -1)))
