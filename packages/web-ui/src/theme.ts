import { createTheme } from '@mui/material/styles'

/** The website's and the back office's colours. Each text colour meets AA on the page and on paper. */
export const COLOURS = {
  ink: '#1a1a1a',
  bar: '#121212',
  page: '#fafafa',
  paper: '#fff',
  text: '#333',
  muted: '#595959',
  outline: '#8c8c8c',
  hairline: '#ddd',
  wash: '#f0f0f0',
  link: '#0064c8',
  accent: '#f7b644',
  heart: '#c81e45',
} as const

export const HEADER_HEIGHT = 64
export const TOUCH_TARGET = 44

const FOCUS_RING = { outline: `2px solid ${COLOURS.link}`, outlineOffset: 2 }

export const theme = createTheme({
  // `md` is the one breakpoint that layouts turn on.
  breakpoints: { values: { xs: 0, sm: 600, md: 960, lg: 1240, xl: 1536 } },
  shape: { borderRadius: 5 },
  palette: {
    primary: { main: COLOURS.ink },
    secondary: { main: COLOURS.accent, contrastText: COLOURS.ink },
    info: { main: COLOURS.link },
    error: { main: '#b3261e' },
    warning: { main: '#8a5300' },
    success: { main: '#1b6e37' },
    background: { default: COLOURS.page, paper: COLOURS.paper },
    text: { primary: COLOURS.text, secondary: COLOURS.muted },
    divider: COLOURS.hairline,
  },
  typography: {
    fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, "Helvetica Neue", Arial, sans-serif',
    h1: { fontSize: '1.75rem', fontWeight: 700, lineHeight: 1.2, color: COLOURS.ink },
    h2: { fontSize: '1.25rem', fontWeight: 700, lineHeight: 1.3, color: COLOURS.ink },
    h3: { fontSize: '1.0625rem', fontWeight: 600, lineHeight: 1.35, color: COLOURS.ink },
    button: { fontSize: '1rem', fontWeight: 600, lineHeight: 1.3, textTransform: 'none' },
  },
  components: {
    MuiCssBaseline: { styleOverrides: { 'body': { overflowWrap: 'break-word' }, 'a:focus-visible': FOCUS_RING } },
    MuiButtonBase: { styleOverrides: { root: { '&.Mui-focusVisible': FOCUS_RING } } },
    MuiButton: { defaultProps: { disableElevation: true }, styleOverrides: { root: { minHeight: TOUCH_TARGET } } },
    MuiIconButton: { styleOverrides: { root: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET } } },
    MuiLink: { styleOverrides: { root: { color: COLOURS.link, textDecorationColor: 'currentColor' } } },
    MuiPaper: { styleOverrides: { outlined: { borderColor: COLOURS.hairline } } },
    MuiInputBase: { styleOverrides: { input: { '&::placeholder': { color: '#6b6b6b', opacity: 1 } } } },
    MuiOutlinedInput: { styleOverrides: { root: { backgroundColor: COLOURS.paper }, notchedOutline: { borderColor: COLOURS.outline } } },
    MuiFormHelperText: { styleOverrides: { root: { marginInline: 0, fontSize: '0.875rem' } } },
    MuiDialog: { styleOverrides: { paper: { margin: 16 }, paperFullWidth: { width: 'calc(100% - 32px)' } } },
    MuiDialogTitle: { defaultProps: { variant: 'h2' } },
  },
})
