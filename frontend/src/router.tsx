import { createBrowserRouter } from 'react-router'
import { CrashNotice } from '@latchkey/web-ui/CrashNotice'
import { lazyPage } from '@latchkey/web-ui/lazyPage'
import { Layout } from '@/components/Layout'
import FrontPage from '@/pages/FrontPage'
import ListingPage from '@/pages/ListingPage'
import ResultsPage from '@/pages/ResultsPage'

export const router = createBrowserRouter([{
  element: <Layout />,
  errorElement: <CrashNotice />,
  children: [{
    errorElement: <CrashNotice />,
    hydrateFallbackElement: <></>,
    children: [
      // Most visits start on these three, so they come with the first script and not a round trip later.
      { path: '/', element: <FrontPage /> },
      { path: '/search', element: <ResultsPage /> },
      { path: '/homes/:id', element: <ListingPage /> },
      { path: '/shortlist', lazy: lazyPage(() => import('@/pages/ShortlistPage')) },
      { path: '/sign-in', lazy: lazyPage(() => import('@/pages/SignInPage')) },
      { path: '/close-account', lazy: lazyPage(() => import('@/pages/CloseAccountPage')) },
      { path: '/privacy', lazy: lazyPage(() => import('@/pages/PrivacyPage')) },
      { path: '/credits', lazy: lazyPage(() => import('@/pages/CreditsPage')) },
      {
        lazy: lazyPage(() => import('@/components/SignedInOnly')),
        children: [
          { path: '/account', handle: { openToSuspended: true }, lazy: lazyPage(() => import('@/pages/AccountPage')) },
          { path: '/homes/:id/enquire', lazy: lazyPage(() => import('@/pages/EnquiryPage')) },
          { path: '/messages', lazy: lazyPage(() => import('@/pages/MessagesPage')) },
          { path: '/messages/:id', handle: { fillsScreen: true }, lazy: lazyPage(() => import('@/pages/ConversationPage')) },
          { path: '/alerts', lazy: lazyPage(() => import('@/pages/AlertsPage')) },
          { path: '/my-listings', lazy: lazyPage(() => import('@/pages/MyListingsPage')) },
          { path: '/my-listings/new', lazy: lazyPage(() => import('@/pages/ListingFormPage')) },
          { path: '/my-listings/:id/edit', lazy: lazyPage(() => import('@/pages/ListingFormPage')) },
        ],
      },
      { path: '*', lazy: lazyPage(() => import('@/pages/NotFoundPage')) },
    ],
  }],
}])
