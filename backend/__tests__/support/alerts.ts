import { Mail } from '@/models/Mail'
import { announceHome } from '@/services/alerts/publications'
import { sendInstantAlerts, sendTimedAlerts } from '@/services/alerts/runs'
import { insertHome } from './records'
import { eventually } from './waiting'

/** The body of an alert that `storedHome` matches, with no place id. */
export const leedsAlert = (fields = {}) =>
  ({ name: 'Leeds', placeLabel: 'Leeds', lat: 53.8, lng: -1.55, radiusMiles: 5, filters: {}, sort: 'newest', frequency: 'instant', active: true, ...fields })

/** Stores a home and announces it, as publishing does. */
export const insertNewHome = async (ownerId, fields = {}) => {
  const id = await insertHome(ownerId, fields)
  await announceHome(id)
  return id
}

export const mailSettled = () => eventually(async () => expect(await Mail.countDocuments()).toBe(0))

/** Runs both alert jobs, and waits until their mail has gone. */
export const runAlerts = async () => {
  await sendInstantAlerts()
  await sendTimedAlerts()
  await mailSettled()
}

export const isAlertMail = (mail) => /^[\d,]+ new homes? for /.test(mail.subject)

/** The ids of the homes that a mail links to, in order. */
export const homesIn = (mail) => [...mail.text.matchAll(/\/homes\/([0-9a-f]{24})/g)].map(([, id]) => id)
