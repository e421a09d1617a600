import { Argument, Command } from 'commander'
import { OperatorError } from '@/errors'
import { placeWords } from '@/lang/places'
import { PLACE_SOURCES, type PlaceSource } from '@/models/PlaceLayer'
import { importPlaces } from '@/services/places/importing/importPlaces'
import { readDownloads } from '@/services/places/importing/readDownloads'
import { findMailwoman } from '@/services/places/sources/mailwomanPackage'
import { listLayers, removeLayer } from '@/services/places/storedLayers'
import { createProgress } from './progress'
import { withDatabase } from './withDatabase'

const printSources = async (): Promise<void> => {
  console.log(placeWords(findMailwoman() ? 'bundledWithPackage' : 'bundledAlone'))
  for (const { _id, postcodes, places, importedAt } of await listLayers()) {
    const holds = places > 0 ? placeWords('places', { count: places }) : placeWords('postcodes', { count: postcodes })
    console.log(placeWords('layer', { source: _id, holds, day: importedAt.toISOString().slice(0, 10) }))
  }
}

const runImport = async (paths: string[], { replace = false, northernIreland = false }): Promise<void> => {
  const progress = createProgress()
  const downloads = await readDownloads(paths, { northernIreland }, progress)
  await withDatabase(async () => {
    await importPlaces(downloads, replace, progress)
    for (const { title, rows, skipped } of downloads) {
      console.log(placeWords('rowsRead', { title, rows, used: rows - skipped }))
    }
    await printSources()
  })
}

const runRemove = (source: PlaceSource): Promise<void> => withDatabase(async () => {
  if (!await removeLayer(source)) {
    throw new OperatorError(`Nothing has been imported from ${source}.`)
  }
  await printSources()
})

const places = new Command('places').description('look after the places and postcodes that can be searched for')

places.command('import')
  .description('add OS Code-Point Open, the ONS Postcode Directory or OS Open Names; if any file is wrong, nothing changes')
  .argument('<path...>', 'the downloads as they come: zip, folder or CSV')
  .option('--replace', 'forget what was imported from the same source before')
  .option('--northern-ireland', 'take the ONS directory\'s BT postcodes, which need a licence from Land & Property Services for commercial use')
  .action(runImport)

places.command('remove').description('forget everything imported from a source').addArgument(new Argument('<source>').choices(PLACE_SOURCES)).action(runRemove)

places.command('list').description('show what is bundled and what has been imported').action(() => withDatabase(printSources))

export const placesCommands: Command[] = [places]
