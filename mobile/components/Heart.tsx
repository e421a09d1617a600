import type { ReactElement } from 'react'
import { useHeart, type Heartable } from '@latchkey/client/shortlist/useHeart'
import { useColours } from '@/theme'
import { RoundButton } from './RoundButton'

export const Heart = ({ home }: { home: Heartable }): ReactElement => {
  const { saved, label, toggle } = useHeart(home)
  const colours = useColours()
  return <RoundButton raised icon={saved ? 'heart' : 'heart-outline'} colour={saved ? colours.heart : undefined} label={label} onPress={toggle} />
}
