import nprogress from 'nprogress'
import { useEffect } from 'react'
import { useNavigation } from 'react-router'

// The bar is styled here, since nprogress's own style sheet would hold up the first paint by a round trip.
nprogress.configure({ showSpinner: false, barSelector: '.bar', template: '<div class="bar" aria-hidden="true" style="position:fixed;top:0;left:0;width:100%;pointer-events:none;background:#f7b644;height:3px;z-index:2000"></div>' })

/** Shows a thin bar while the next page's code loads. */
export const useNavigationProgress = (): void => {
  const loading = useNavigation().state !== 'idle'
  useEffect(() => {
    if (!loading) {
      return undefined
    }
    nprogress.start()
    return () => void nprogress.done()
  }, [loading])
}
