import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { request } from 'node:http'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { jest } from '@jest/globals'
import { addDays } from 'date-fns'
import { mongo } from 'mongoose'
import sharp from 'sharp'
import supertest from 'supertest'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { database } from '@/database/connection'
import { PhotoChunk } from '@/models/PhotoChunk'
import { PhotoFile } from '@/models/PhotoFile'
import { RateCounter } from '@/models/RateCounter'
import { decode } from '@/services/photos/decoders'
import { erasePhotosOf, purgeUnusedPhotos } from '@/services/photos/photos'
import { inOwnQueue } from '@/services/photos/uploadQueue'
import { homeFields, picture, publishHome, sendPhoto, uploadPhoto } from '../support/publishing'
import { setClock, useServer } from '../support/server'
import { eventually } from '../support/waiting'

const server = useServer({ LATCHKEY_MAX_PHOTO_BYTES: String(2 * 1024 * 1024), LATCHKEY_PHOTOS_PER_DAY: '40' })

// Red on the left and blue on the right, 128 by 96, with GPS tags and a quarter turn clockwise, as an iPhone saves a portrait.
const heic = await readFile(new URL('fixtures/sideways.heic', import.meta.url))
const noise = (side) => sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
const get = (url) => supertest(server.url).get(url)
const servedSizes = (photo) => Promise.all([photo.url, cardPhotoUrl(photo.url)].map(async (url) => (await get(url).expect(200)).body))
const cornerOf = async (jpeg) => [...(await sharp(jpeg).raw().toBuffer()).subarray(0, 3)]

const expectBare = async (photo) => {
  for (const jpeg of await servedSizes(photo)) {
    const { format, exif, xmp, iptc, icc, orientation, comments } = await sharp(jpeg).metadata()
    expect({ format, exif, xmp, iptc, icc, orientation, comments }).toEqual({ format: 'jpeg' })
    expect(jpeg.includes('Alder')).toBe(false)
  }
}

let landlord
beforeEach(async () => {
  landlord = await server.signIn()
})
afterEach(() => jest.useRealTimers())

describe('what is kept', () => {
  test('a sideways photo is stored upright', async () => {
    const { body } = await sendPhoto(landlord, await picture(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer()).expect(200)
    expect(body).toMatchObject({ width: 30, height: 40 })
    expect(await sharp((await servedSizes(body))[0]).metadata()).toMatchObject({ width: 30, height: 40 })
    await expectBare(body)
  })

  test.each(['jpeg', 'png', 'webp', 'avif'])('no size of a %s keeps its GPS tags, XMP or name', async (format) => {
    const original = await picture().toFormat(format)
      .withExif({ IFD0: { ImageDescription: '47 Alder Road' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 49/1 7/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">47 Alder Road</x:xmpmeta>').toBuffer()
    expect(original.includes('Alder')).toBe(true)
    const { body } = await sendPhoto(landlord, original, '47 Alder Road.txt').expect(200)
    await expectBare(body)
    const files = await PhotoFile.find({ ownerId: landlord.id }).lean()
    expect(files).toHaveLength(2)
    expect(JSON.stringify([body, files])).not.toContain('Alder')
  })

  test('HEIC bytes named room.jpeg are converted, upright and bare', async () => {
    const { body } = await sendPhoto(landlord, heic, 'room.jpeg').expect(200)
    expect(body).toMatchObject({ width: 96, height: 128 })
    const top = await sharp((await servedSizes(body))[0]).extract({ left: 90, top: 0, width: 6, height: 6 }).toBuffer()
    const [red, , blue] = await cornerOf(top)
    expect(red).toBeGreaterThan(blue + 100)
    await expectBare(body)
  })

  // Both are 70 pixels wide, so the decoder pads their rows. The left half is red.
  test.each([['odd', [30, 30, 220]], ['clear', [255, 255, 255]]])('the rows of %s.heic stay in line', async (name, right) => {
    const { body } = await sendPhoto(landlord, await readFile(new URL(`fixtures/${name}.heic`, import.meta.url))).expect(200)
    const pixels = await sharp((await servedSizes(body))[0]).raw().toBuffer()
    for (let row = 0; row < 66; row++) {
      for (const [column, colour] of [[10, [220, 30, 30]], [60, right]]) {
        expect(Math.max(...colour.map((level, channel) => Math.abs(pixels[(row * 70 + column) * 3 + channel] - level)))).toBeLessThan(25)
      }
    }
  })

  test('transparency turns white, and grey and 16-bit pictures work', async () => {
    const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } }).png().toBuffer()
    expect(await cornerOf((await servedSizes((await sendPhoto(landlord, clear).expect(200)).body))[0])).toEqual([255, 255, 255])
    for (const space of ['b-w', 'grey16', 'rgb16']) {
      const { body } = await sendPhoto(landlord, await picture(8, 8, '#808080').toColourspace(space).png().toBuffer()).expect(200)
      expect(Math.abs((await cornerOf((await servedSizes(body))[0]))[0] - 128)).toBeLessThan(4)
    }
  })

  test('a 64-megapixel camera\'s photo comes down to a gallery and a card size', async () => {
    const { body } = await sendPhoto(landlord, await picture(9248, 6944).jpeg({ optimiseCoding: false }).toBuffer()).expect(200)
    const sizes = await Promise.all((await servedSizes(body)).map(async (jpeg) => (await sharp(jpeg).metadata()).width))
    expect([body.width, ...sizes]).toEqual([1920, 1920, 800])
  })

  test('photos can be cached, shown from a mail, and read by any GridFS tool', async () => {
    const { url } = await uploadPhoto(landlord)
    const { headers, body } = await get(url).expect(200).expect('Content-Type', 'image/jpeg').expect('Cross-Origin-Resource-Policy', 'cross-origin')
    expect(headers['cache-control']).toMatch(/^public, max-age=\d+, immutable$/)
    await get(url).set('If-None-Match', headers.etag).expect(304)
    await get('/photos/absent.jpg').expect(404)
    expect(await buffer(new mongo.GridFSBucket(database(), { bucketName: 'photos' }).openDownloadStreamByName(url))).toEqual(body)
  })

  test('a photo of exactly the size that the server announces is taken, and one a byte longer is not', async () => {
    const { maxPhotoBytes } = (await server.guest.get('/site').expect(200)).body
    const jpeg = await picture().jpeg().toBuffer()
    await sendPhoto(landlord, Buffer.concat([jpeg], maxPhotoBytes)).expect(200)
    await sendPhoto(landlord, Buffer.concat([jpeg], maxPhotoBytes + 1)).expect(413)
  })

  test('twenty at once all arrive', async () => {
    const photos = await Promise.all(Array.from({ length: 20 }, () => uploadPhoto(landlord)))
    expect(new Set(photos.map(({ url }) => url)).size).toBe(20)
  })
})

describe('what is refused', () => {
  const expectRefused = async (sent, status, message) => {
    const { body } = await sent.expect(status)
    expect(body.message).toMatch(message)
    expect(await PhotoFile.countDocuments({ ownerId: landlord.id })).toBe(0)
  }

  test('files that are not photos, whatever they are called', async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')
    for (const bytes of [svg, Buffer.from('hello'), Buffer.alloc(0), await picture().gif().toBuffer(), await picture().tiff().toBuffer()]) {
      await expectRefused(sendPhoto(landlord, bytes), 400, /not a JPEG, PNG, WebP, AVIF or HEIC/)
    }
  })

  test.each(['jpeg', 'png', 'webp', 'avif', 'heic'])('a cut-off %s', async (format) => {
    const whole = format === 'heic' ? heic : await noise(64).toFormat(format).toBuffer()
    for (const share of [0.2, 0.6]) {
      await expectRefused(sendPhoto(landlord, whole.subarray(0, whole.length * share)), 400, /damaged or cut off/)
    }
  })

  test('too many bytes or pixels, naming the limit', async () => {
    await expectRefused(sendPhoto(landlord, Buffer.alloc(3 * 1024 * 1024)), 413, /limit of 2 MB/)
    await expectRefused(sendPhoto(landlord, await picture(9000, 7300).jpeg({ optimiseCoding: false }).toBuffer()), 413, /limit of 64 megapixels/)
  })

  test.each([
    ['says so, before it has been sent', { 'Content-Length': 500 * 1024 * 1024 }, (upload) => upload.flushHeaders()],
    ['does not say how long it is', {}, (upload) => {
      upload.write('--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n')
      upload.end(Buffer.concat([Buffer.alloc(3 * 1024 * 1024), Buffer.from('\r\n--x--\r\n')]))
    }],
  ])('an upload with too many bytes that %s', async (_name, length, send) => {
    const headers = { 'Authorization': `Bearer ${landlord.accessToken}`, 'Content-Type': 'multipart/form-data; boundary=x', ...length }
    const upload = request(`${server.url}/api/photos`, { method: 'POST', headers })
    send(upload)
    const [response] = await once(upload, 'response')
    expect(response.statusCode).toBe(413)
    expect(String(await buffer(response))).toMatch(/limit of 2 MB/)
    upload.destroy()
  })

  test('a photo whose decoder passes its allowance of memory, while the next is taken', async () => {
    const bytes = await picture(6000, 4000).jpeg({ progressive: true }).toBuffer()
    expect(await decode(() => Readable.from([bytes]), { mostPixels: 25_000_000, mostMemory: 1 }, { reuse: true })).toEqual({ fault: 'outOfMemory' })
    await uploadPhoto(landlord)
  })

  test('a form with no photo, two photos or a broken body', async () => {
    const jpeg = await picture().jpeg().toBuffer()
    for (const send of [
      () => landlord.post('/photos', { photo: 'text' }),
      () => landlord.post('/photos').attach('other', jpeg, 'a.jpg'),
      () => sendPhoto(landlord, jpeg).attach('photo', jpeg, 'b.jpg'),
      () => landlord.post('/photos').type('multipart/form-data'),
      () => landlord.post('/photos').type('multipart/form-data; boundary=x').send('--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc'),
    ]) {
      await expectRefused(send(), 400, /in the field "photo"/)
    }
  })

  test('uploads past the daily limit', async () => {
    await Promise.all(Array.from({ length: 40 }, () => landlord.post('/photos').expect(400)))
    await expectRefused(sendPhoto(landlord, heic), 429, /limit of 40 photos a day/)
  })

  test('a 101st upload at once, while other users carry on', async () => {
    let release
    const held = new Promise((resolve) => release = resolve)
    const waiting = Array.from({ length: 100 }, () => inOwnQueue(landlord.id, (inTurn) => inTurn(() => held)))
    await expectRefused(sendPhoto(landlord, heic), 429, /100 photos uploading/)
    await uploadPhoto(await server.signIn())
    release()
    await Promise.all(waiting)
    await uploadPhoto(landlord)
  })

  test('another user\'s photo, a card size or an outside URL on a listing', async () => {
    const own = await uploadPhoto(landlord)
    for (const url of [(await uploadPhoto(await server.signIn())).url, cardPhotoUrl(own.url), 'https://example.test/a.jpg']) {
      const { body } = await landlord.post('/listings', homeFields({ photos: [own, { ...own, url }] })).expect(400)
      expect(Object.keys(body.fields)).toEqual(['photos.1'])
    }
    expect((await publishHome(landlord, { photos: [{ ...own, width: 1, height: 1 }, own] })).photos).toEqual([own])
  })
})

describe('what is deleted', () => {
  const surviving = async (photos) => (await Promise.all(photos.map(({ url }) => get(url)))).map(({ status }) => status === 200)
  const purgeAfter = async (days) => {
    setClock(addDays(new Date(), days))
    await purgeUnusedPhotos()
    jest.useRealTimers()
  }

  test('removed photos go after a day and unattached ones after a month, but none that a listing shows', async () => {
    const photos = await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(landlord)))
    const [kept, shared, removed, drafted] = photos
    const home = await publishHome(landlord, { photos: [kept, removed] })
    const draft = await publishHome(landlord, { status: 'draft', photos: [shared, drafted] })
    await landlord.patch(`/listings/${home.id}`, { photos: [shared, kept] }).expect(200)
    await landlord.delete(`/listings/${draft.id}`).expect(204)

    await purgeAfter(0)
    expect(await surviving(photos)).toEqual([true, true, true, true, true])
    await purgeAfter(2)
    expect(await surviving(photos)).toEqual([true, true, false, false, true])
    await purgeAfter(31)
    expect(await surviving(photos)).toEqual([true, true, false, false, false])
    expect(await PhotoChunk.countDocuments()).toBe(await PhotoFile.countDocuments())
  })

  test('erasing an owner\'s photos leaves everyone else\'s', async () => {
    const photos = [(await publishHome(landlord)).photos[0], await uploadPhoto(landlord), await uploadPhoto(await server.signIn())]
    await erasePhotosOf(landlord.id)
    expect(await surviving(photos)).toEqual([false, false, true])
  })

  test('an upload that finishes after its account has closed leaves nothing', async () => {
    const headers = { 'Authorization': `Bearer ${landlord.accessToken}`, 'Content-Type': 'multipart/form-data; boundary=x' }
    const upload = request(`${server.url}/api/photos`, { method: 'POST', headers })
    const answered = new Promise((resolve) => upload.on('response', (response) => resolve(response.resume().statusCode)))
    upload.write('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n')
    await eventually(async () => expect(await RateCounter.collection.findOne({ key: `photos:${landlord.id}` })).not.toBeNull())
    const chunks = await PhotoChunk.countDocuments()

    await landlord.delete('/account').expect(204)
    upload.end(Buffer.concat([await picture().jpeg().toBuffer(), Buffer.from('\r\n--x--\r\n')]))
    expect(await answered).toBe(401)
    expect([await PhotoFile.countDocuments({ ownerId: landlord.id }), await PhotoChunk.countDocuments()]).toEqual([0, chunks])
  })
})
