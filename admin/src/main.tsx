import { createBrowserRouter, RouterProvider } from 'react-router'
import { CrashNotice } from '@latchkey/web-ui/CrashNotice'
import { lazyPage } from '@latchkey/web-ui/lazyPage'
import { mountSite } from '@latchkey/web-ui/mountSite'
import { Layout } from '@/components/Layout'

const router = createBrowserRouter([{
  element: <Layout />,
  errorElement: <CrashNotice />,
  hydrateFallbackElement: <></>,
  children: [
    { path: '/', lazy: lazyPage(() => import('@/pages/ReportsPage')) },
    { path: '/reports/:id', lazy: lazyPage(() => import('@/pages/ReportPage')) },
    { path: '/find', lazy: lazyPage(() => import('@/pages/FindPage')) },
    { path: '/listings/:id', lazy: lazyPage(() => import('@/pages/ListingPage')) },
    { path: '/accounts/:ref', lazy: lazyPage(() => import('@/pages/AccountPage')) },
    { path: '/marks', lazy: lazyPage(() => import('@/pages/MarksPage')) },
    { path: '/audit', lazy: lazyPage(() => import('@/pages/AuditPage')) },
    { path: '*', lazy: lazyPage(() => import('@/pages/NotFoundPage')) },
  ],
}], { basename: '/admin' })

void mountSite(<RouterProvider router={router} />)
