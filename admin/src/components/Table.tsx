import InboxOutlined from '@mui/icons-material/InboxOutlined'
import Typography from '@mui/material/Typography'
import { DataGrid, type GridColDef, type GridValidRowModel } from '@mui/x-data-grid'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useMemo, useState, type ReactElement } from 'react'
import { messageOf } from '@latchkey/client/api/ApiError'
import { platform } from '@latchkey/client/platform'
import { LIMITS } from '@latchkey/contract/limits'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { Notice } from '@latchkey/web-ui/Notice'
import { COLOURS } from '@latchkey/web-ui/theme'
import { words } from '@/lang/words'

interface TableProps<Item extends GridValidRowModel> {
  label: string
  list: UseInfiniteQueryResult<Item[]>
  columns: GridColDef<Item>[]
  empty: string
  /** Given where the table is the whole page, which then says more about being empty. */
  emptyHint?: string
  idOf?: (item: Item) => string
}

const { pageSize } = LIMITS

const USUAL_TEXT_PX = 16

/** The grid takes widths only in pixels, so they are widened in step with the reader's text size. */
const widened = <Item extends GridValidRowModel>(columns: GridColDef<Item>[]): GridColDef<Item>[] => {
  const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_TEXT_PX
  return columns.map((column) => ({ ...column, minWidth: (column.minWidth ?? column.width ?? 0) * scale }))
}

/** A list of the API, a page at a time and in the server's order. */
export const Table = <Item extends GridValidRowModel>({ label, list, columns, empty, emptyHint, idOf }: TableProps<Item>): ReactElement => {
  const [wanted, setWanted] = useState(0)
  const sized = useMemo(() => widened(columns), [columns])
  const turnTo = async (page: number, loaded: number): Promise<void> => {
    const error = page * pageSize >= loaded && (await list.fetchNextPage()).error
    if (error) {
      platform.notify(messageOf(error), 'error')
    } else {
      setWanted(page)
    }
  }
  return (
    <Loadable query={list}>
      {(items) => {
        if (items.length === 0) {
          return emptyHint ? <Notice icon={<InboxOutlined />} title={empty} hint={emptyHint} /> : <Typography color="textSecondary">{empty}</Typography>
        }
        const page = Math.min(wanted, Math.ceil(items.length / pageSize) - 1)
        const rows = items.slice(page * pageSize, (page + 1) * pageSize)
        return (
          <DataGrid
            aria-label={label}
            rows={rows}
            columns={sized}
            getRowId={idOf}
            getRowHeight={() => 'auto'}
            autoHeight
            loading={list.isFetchingNextPage}
            paginationMode="server"
            paginationModel={{ page, pageSize }}
            onPaginationModelChange={(model) => void turnTo(model.page, items.length)}
            pageSizeOptions={[pageSize]}
            rowCount={items.length + (list.hasNextPage ? 1 : 0)}
            hideFooter={items.length <= pageSize && !list.hasNextPage}
            localeText={{ paginationDisplayedRows: ({ from }) => words('rows', { from, to: from + rows.length - 1 }) }}
            disableColumnMenu
            disableColumnSorting
            disableColumnResize
            disableRowSelectionOnClick
            disableVirtualization
            sx={{ 'borderColor': 'divider', '--DataGrid-rowBorderColor': COLOURS.hairline, 'fontSize': '0.9375rem', '& .MuiDataGrid-cell': { display: 'flex', alignItems: 'center', minHeight: 52, py: 0.5 }, '& .MuiDataGrid-columnHeaderTitle': { fontWeight: 700 } }}
          />
        )
      }}
    </Loadable>
  )
}
