import HomeOutlined from '@mui/icons-material/HomeOutlined'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link, Navigate, useParams } from 'react-router'
import { useHome } from '@latchkey/client/homes/useHome'
import { common } from '@latchkey/client/lang/common'
import { enquiryStepOf, type EnquiryStep } from '@latchkey/client/messaging/enquiryStep'
import { enquiryWords } from '@latchkey/client/messaging/words'
import { conversationPath } from '@latchkey/contract/product'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { EnquiryForm } from '@/components/messaging/EnquiryForm'
import { Page } from '@/components/Page'

const drawStep = (next: EnquiryStep): ReactElement => {
  switch (next.step) {
    case 'form':
      return <EnquiryForm listing={next.listing} />
    case 'conversation':
      return <Navigate replace to={conversationPath(next.id)} />
    case 'refused':
      return <Notice icon={<HomeOutlined />} title={next.reason}><Button component={Link} to="/" variant="contained">{common('searchHomes')}</Button></Notice>
  }
}

const EnquiryPage = (): ReactElement => (
  <Page title={enquiryWords('title')}>
    <Loadable query={useHome(useParams().id ?? '')}>{(home) => drawStep(enquiryStepOf(home))}</Loadable>
  </Page>
)

export default EnquiryPage
