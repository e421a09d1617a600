import mongoose from 'mongoose'
import supertest from 'supertest'
import { routes } from '@latchkey/contract/routes/table'
import { database } from '@/database/connection'
import { SHARD_KEYS } from '@/setup/database/sharding'
import { migrate, MIGRATIONS } from '@/setup/migrations/migrate'
import { useServer } from '../support/server'

const server = useServer()
const raw = () => supertest(server.url)

test('the OpenAPI document holds every route, with its schemas', async () => {
  const { paths } = (await server.guest.get('/openapi.json').expect(200)).body
  const described = Object.entries(paths).flatMap(([path, operations]) => Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`))
  expect(described.sort()).toEqual(Object.keys(routes).sort())
  expect(paths['/auth/verify'].post.requestBody.content['application/json'].schema.required).toEqual(['email', 'code'])
  expect(paths['/me'].get.responses[200].content['application/json'].schema.properties.createdAt).toMatchObject({ type: 'string', format: 'date-time' })
})

test('a field that the reply\'s schema does not list cannot leave', async () => {
  const { body } = await (await server.signIn()).get('/me').expect(200)
  expect(Object.keys(body).sort()).toEqual(['createdAt', 'displayName', 'email', 'emailMessages', 'id', 'moderator', 'pushMessages', 'status'])
})

test('malformed requests get the one error shape, naming the cause', async () => {
  const post = (body) => raw().post('/api/auth/code').type('json').send(body)
  expect((await post('{"email":').expect(400)).body.fields).toEqual({ body: 'This must be valid JSON.' })
  expect((await post({ email: { $gt: '' } }).expect(400)).body).toEqual({ code: 'bad_input', message: 'email: This must be text.', fields: { email: 'This must be text.' } })
  expect((await post({ email: 'x'.repeat(300_000) }).expect(413)).body.message).toContain('256 KB')
  expect((await post(`{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`).expect(400)).body.code).toBe('bad_input')
  expect((await raw().post('/api/auth/code').type('form').send('email=a').expect(400)).body.code).toBe('bad_input')
  expect((await raw().get('/api/listings/%E0%A4%A').expect(400)).body.code).toBe('bad_input')
  expect((await raw().get('/api/nothing').expect(404)).body.code).toBe('not_found')
})

test('a request is logged by its id and route, and never by its address', async () => {
  const { headers } = await server.guest.get('/places?q=LS6+2QT').expect(200)
  const line = JSON.parse(server.logs.find((logged) => logged.includes(headers['x-request-id'])))
  expect(line).toMatchObject({ route: 'GET /places', status: 200 })
  expect(server.logs.join()).not.toContain('2QT')
})

test('a migration runs once, and data from a newer release is refused', async () => {
  let runs = 0
  const next = [...MIGRATIONS, { name: '999-later', up: async () => void runs++ }]
  await migrate(next)
  await migrate(next)
  expect(runs).toBe(1)
  await expect(migrate()).rejects.toThrow('newer release (schema 999-later)')
  await database().collection('migrations').deleteOne({ migrationName: '999-later' })
})

test.each(Object.entries(SHARD_KEYS))('every unique index of %s starts with its shard key', (name, field) => {
  const { schema } = Object.values(mongoose.models).find((model) => model.collection.name === name)
  expect(schema.indexes().filter(([keys, { unique }]) => unique && Object.keys(keys)[0] !== field)).toEqual([])
})
