import nprogress from 'nprogress'
import 'nprogress/nprogress.css'
import { useEffect } from 'react'
import { useNavigation } from 'react-router'

nprogress.configure({ showSpinner: false, barSelector: '.bar', template: '<div class="bar" aria-hidden="true" style="background:#f7b644;height:3px;z-index:2000"></div>' })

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
