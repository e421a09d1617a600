export { saveInBrowser as saveFile } from '@latchkey/client/account/saveInBrowser'
