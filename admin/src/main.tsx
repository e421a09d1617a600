import { mountSite } from '@latchkey/web-ui/mountSite'
import { SignInPanel } from '@latchkey/web-ui/SignInPanel'

void mountSite(<SignInPanel />)
