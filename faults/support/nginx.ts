import { execFileSync } from 'node:child_process'
import { chmod, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import getPort from 'get-port'
import { callerAt } from '../../backend/__tests__/support/callers'
import { eventually } from '../../backend/__tests__/support/waiting'

/** Runs deploy/nginx.conf in front of some nodes, with only its ports and paths changed, and a plain port beside the TLS one. */
export const startNginx = async (workshop, nodePorts) => {
  const at = (name) => path.join(workshop.folder, name)
  const [redirectPort, tlsPort, port] = [await getPort(), await getPort(), await getPort()]
  execFileSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=homes.example', '-keyout', at('privkey.pem'), '-out', at('fullchain.pem')], { stdio: 'ignore' })
  const site = (await readFile(new URL('../../deploy/nginx.conf', import.meta.url), 'utf8'))
    .replace(/ *server 127\.0\.0\.1:4000(.*)\n/, (_line, options) => nodePorts.map((node) => `server 127.0.0.1:${node}${options}\n`).join(''))
    .replace('listen 80;', `listen 127.0.0.1:${redirectPort};`)
    .replace('listen 443', `listen 127.0.0.1:${port}; listen 127.0.0.1:${tlsPort}`)
    .replace(/\/etc\/ssl\/latchkey|\/var\/log\/nginx/g, workshop.folder)
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${at(kind)};`).join(' ')
  await writeFile(at('nginx.conf'), `daemon off; pid ${at('nginx.pid')}; error_log ${at('nginx.log')}; events {} http { access_log off; ${temporary}\n${site}}`)
  // Started as root, nginx runs its workers as another user.
  await chmod(workshop.folder, 0o755)
  workshop.start('nginx', ['-c', at('nginx.conf'), '-e', at('nginx.log')], { killSignal: 'SIGTERM' })
  const url = `http://127.0.0.1:${port}`
  await eventually(() => callerAt(url).get('/health').expect(200))
  return url
}
