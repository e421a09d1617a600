import { OperatorError } from '@/errors'
import type { Progress } from '@/setup/commands/progress'
import { openEdition } from '../cache'
import type { Layer } from '../format'
import { mergeTables } from '../postcodeTable'
import { inOverrideOrder, listLayers, packLayer, readLayer, saveLayers, type PackedLayer } from '../storedLayers'
import type { Download } from './readDownloads'

/** A later import of a source updates what it mentions and keeps the rest. */
const updated = (layers: Layer[]): Layer => ({
  official: true,
  postcodes: mergeTables(layers.map(({ postcodes }) => postcodes)),
  places: [...new Map(layers.flatMap(({ places }) => places).map((place) => [place.ref || JSON.stringify(place), place])).values()],
})

/** Stores what was read, all of it or none. Running servers then pick it up. */
export const importPlaces = async (downloads: Download[], replace: boolean, progress: Progress): Promise<void> => {
  const stored = await listLayers()
  const changed: PackedLayer[] = []
  for (const { source, title, layer } of downloads) {
    if (replace && layer.places.length + layer.postcodes.keys.length === 0) {
      throw new OperatorError(`These files of ${title} hold no place or postcode to replace the old ones with.`)
    }
    const old = stored.find(({ _id }) => _id === source)
    changed.push(packLayer(source, updated(old && !replace ? [await readLayer(old), layer] : [layer]), old?.digest))
  }
  // Compiling first proves that a server can start on the result, and leaves it ready for those on this machine.
  progress('Compiling the gazetteer')
  const all = inOverrideOrder([...stored.filter(({ _id }) => !changed.some((layer) => layer._id === _id)), ...changed])
  await openEdition({ digests: all.map(({ digest }) => digest), read: () => Promise.all(all.map((each) => 'layer' in each ? each.layer : readLayer(each))) })
  await saveLayers(changed)
}
