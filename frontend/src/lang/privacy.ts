import { defineWords } from '@latchkey/contract/lang/defineWords'

/** The privacy page. Change it with the code that it describes. Its periods come from the rules that the server uses. */
export const privacyWords = defineWords({
  title: 'Privacy',
  intro: '%{product} keeps what it needs to put renters and landlords in touch, and no more. It has no adverts, no analytics and no trackers, and it sells nothing about you.',
  operator: 'Responsible for your data, and for answering questions about it: %{operator}',

  held: 'What we hold',
  heldGuest: 'You can search without an account. We keep no record of a search unless you save it as an alert.',
  heldAccount: 'With an account: your email address, the name you give, your notification choices, and your saved homes, alerts, blocks and reports.',
  heldMessages: 'Your enquiries and messages, with any answers, move-in date and household details that you add.',
  heldListings: 'If you list a home: its address, text and photos. Its position is rounded to about a kilometre before it is stored, and location data is removed from the photos.',
  heldDevices: 'For each device that is signed in: its kind of browser or app, when it was last used, and its notification token if it has one.',
  heldNetwork: 'A scrambled form of your network address, for an hour, to limit sign-in codes and enquiries. Our web server may also log your network address and the pages that you ask for, but not your searches.',
  heldWhy: 'We use these to provide the service that you ask for. Reports, suspensions and limits serve our legitimate interest in keeping people safe from scams and abuse.',

  seen: 'Who sees it',
  seenName: 'People you message see your name and what you send. Anyone can see the name on a listing, less any address in it. No other user is shown your email address.',
  seenAddress: 'A home\'s address is shown only to its owner and to renters who have enquired about it. We never put it in an email, a notification or a shared link.',
  seenModerators: 'Moderators can read a conversation only when one of the two people in it has reported it. They are not shown addresses.',
  seenBlocks: 'Nobody is told that you have blocked them, or that it was you who reported them.',
  seenOthers: 'Our emails pass through a mail provider. The phone app\'s map is drawn by your phone\'s own map service, which sees the area that you look at. Nothing else is loaded from another company.',

  device: 'Cookies and your device',
  deviceCookie: 'The website sets one cookie, when you sign in, to keep you signed in. There are no others.',
  deviceStore: 'Your device keeps your recent searches, unsent work and a copy of what you last viewed, so that it works offline. Signing out wipes them. A device that is signed out from elsewhere, or by going unused, keeps only the unsent work, until someone else signs in there. After you close your account, each device is wiped when it is next online.',

  kept: 'How long we keep it',
  keptAccount: 'Your account and what is in it: until you delete it or close the account.',
  keptCode: 'A sign-in code works for %{codeMinutes} minutes. A device that goes unused for %{idleSessionDays} days is signed out.',
  keptMail: 'An email is deleted from our server once it is sent, or after %{unsentMailDays} days if it can\'t be.',
  keptPhoto: 'A photo that you upload and never use: %{unusedPhotoDays} days.',
  keptMark: 'A note that you reached the enquiry limit: %{enquiryMarkDays} days. A moderator\'s decision: %{auditDays} days.',

  closing: 'When you close your account',
  closingErased: 'Your name, email address, saved homes, alerts and blocks are erased within seconds, and so are the addresses, text and photos of your listings. Of a published listing we keep only basic facts such as its rent, size and area, which only moderators can see.',
  closingBackups: 'A backup made before you closed still holds your data, until that backup is deleted. If we restore one, your account stays closed, unless we have also lost every later record.',

  rights: 'Your rights',
  rightsOwn: 'You can correct your name, download a copy of your data or close your account at any time, without asking us.',
  rightsMore: 'You can also object to how your data is used, or ask us to restrict it, and you can complain to the Information Commissioner\'s Office (ico.org.uk).',
  toAccount: 'Your account',
  toClose: 'Close your account',
})
