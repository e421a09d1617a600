import { PRODUCT_NAME } from '@latchkey/contract/product'
import { html, type Markup } from './markup'

/** A piece of an email, in both of its forms. */
export interface Block { html: Markup, text: string }

export const paragraph = (text: string): Block => ({ text, html: html`<p style="margin:0 0 16px">${text}</p>` })

export const prominent = (text: string): Block => ({ text, html: html`<p style="margin:0 0 16px;font-size:34px;font-weight:700;letter-spacing:6px;color:#1a1a1a">${text}</p>` })

export const button = (label: string, url: string): Block => ({
  text: `${label}: ${url}`,
  html: html`<p style="margin:8px 0 20px"><a href="${url}" style="display:inline-block;padding:12px 20px;border-radius:5px;background:#1a1a1a;color:#fff;font-weight:600;text-decoration:none">${label}</a></p>`,
})

export const footnote = (text: string, link?: { label: string, url: string }): Block => ({
  text: link ? `${text} ${link.label}: ${link.url}` : text,
  html: html`<p style="margin:16px 0 0;font-size:13px;color:#595959">${text} ${link && html`<a href="${link.url}" style="color:#0064c8">${link.label}</a>`}</p>`,
})

/** The HTML and text parts of an email in the product's look. */
export const layOut = (heading: string, blocks: Block[]): { html: string, text: string } => ({
  text: `${[heading, ...blocks.map((block) => block.text)].join('\n\n')}\n`,
  html: html`<!doctype html>
<html lang="en-GB"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${heading}</title></head>
<body style="margin:0;padding:16px;background:#fafafa;color:#333;font:16px/1.5 system-ui,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<main style="display:block;max-width:560px;margin:0 auto;background:#fff;border:1px solid #ddd;border-radius:5px;overflow:hidden">
<div style="padding:14px 24px;background:#1a1a1a;color:#f7b644;font-size:18px;font-weight:700">${PRODUCT_NAME}</div>
<div style="padding:24px;overflow-wrap:anywhere"><h1 style="margin:0 0 16px;font-size:22px;line-height:1.3;color:#1a1a1a">${heading}</h1>${blocks.map((block) => block.html)}</div>
</main></body></html>`.source,
})
