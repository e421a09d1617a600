import Box from '@mui/material/Box'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import ReactSlick from 'react-slick'
import 'slick-carousel/slick/slick.css'

// react-slick is CommonJS, so the bundler hands over its whole exports object.
const Slider = (ReactSlick as unknown as { default: typeof ReactSlick }).default

const STEPS: Record<string, number> = { left: 1, right: -1 }

/** Slides side by side that follow a finger, filling their parent. */
const SwipeTrack = ({ index, onChange, children }: { index: number, onChange: (index: number) => void, children: ReactElement[] }): ReactElement => {
  const slider = useRef<ReactSlick>(null)
  const [first] = useState(index)
  useEffect(() => slider.current?.slickGoTo(index), [index])
  // Only swipes are reported. The slider tells of other moves late, which would undo a quick press of an arrow.
  const onSwipe = (direction: string): void => onChange(Math.min(Math.max(index + (STEPS[direction] ?? 0), 0), children.length - 1))
  return (
    <Box sx={{ '&, & :is(.slick-slider, .slick-list, .slick-track, .slick-slide > div)': { height: '100%' } }}>
      <Slider ref={slider} arrows={false} accessibility={false} infinite={false} waitForAnimate={false} speed={250} initialSlide={first} onSwipe={onSwipe}>
        {children}
      </Slider>
    </Box>
  )
}

export default SwipeTrack
