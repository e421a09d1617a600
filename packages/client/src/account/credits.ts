import { DATA_CREDITS, type Credit } from '@latchkey/contract/credits'

/** The libraries whose licences ask to be named. */
const SOFTWARE_CREDITS: Credit[] = [
  {
    source: 'libheif and libde265, by way of libheif-js',
    use: 'Reading photos in the HEIC format.',
    licence: 'LGPL-3.0',
    notice: 'Used unchanged, on our server, as a separate package that can be replaced.',
    url: 'https://github.com/strukturag/libheif',
  },
  {
    source: 'libvips, by way of sharp',
    use: 'Resizing photos and removing their location data.',
    licence: 'LGPL-3.0 or later',
    notice: 'Used unchanged, on our server, as a separate package that can be replaced.',
    url: 'https://github.com/libvips/libvips',
  },
]

export const CREDITS: Credit[] = [...DATA_CREDITS, ...SOFTWARE_CREDITS]
