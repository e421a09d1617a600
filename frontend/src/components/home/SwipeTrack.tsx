import Box from '@mui/material/Box'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import ReactSlick from 'react-slick'
import 'slick-carousel/slick/slick.css'
import { useSwipeTouches } from './useSwipeTouches'

// react-slick is CommonJS, so the bundler hands over its whole exports object.
const Slider = (ReactSlick as unknown as { default: typeof ReactSlick }).default

const TRACK = {
  '&, & :is(.slick-slider, .slick-list, .slick-track, .slick-slide > div)': { height: '100%' },
  // Merely hidden, it would be scrolled to an earlier slide when the focus goes back to it.
  '& .slick-list': { overflow: 'clip' },
}

/** Slides side by side that follow a finger, filling their parent. */
const SwipeTrack = ({ index, onChange, children }: { index: number, onChange: (index: number) => void, children: ReactElement[] }): ReactElement => {
  const slider = useRef<ReactSlick>(null)
  const swiped = useRef(false)
  const [first] = useState(index)
  const frame = useRef<HTMLElement>(null)
  const touchAction = useSwipeTouches(frame)

  useEffect(() => {
    swiped.current = false
    slider.current?.slickGoTo(index)
  }, [index])
  // Only swipes are reported. The slider tells of other moves late, which would undo a quick press of an arrow.
  const report = (_from: number, to: number): void => void (swiped.current && onChange(to))

  return (
    <Box ref={frame} sx={{ ...TRACK, '& .slick-slider': { touchAction } }}>
      <Slider
        ref={slider}
        arrows={false}
        accessibility={false}
        infinite={false}
        waitForAnimate={false}
        speed={250}
        touchThreshold={10}
        initialSlide={first}
        swipeEvent={() => void (swiped.current = true)}
        beforeChange={report}
      >
        {children}
      </Slider>
    </Box>
  )
}

export default SwipeTrack
