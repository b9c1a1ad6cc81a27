import { buildHtml, type Markup } from '@probewise/core';
import { format } from 'date-fns/format';

/** Renders a page's content. Each of its forms must include `csrfField`. */
export type PageRenderer = (csrfField: Markup) => Markup;

interface LayoutOptions {
  title: string;
  url: string;
  /** Undefined when nobody is signed in. */
  shopName: string | undefined;
  csrfField: Markup;
  content: Markup;
}

function renderNavigation({ url, shopName, csrfField }: LayoutOptions): Markup {
  const isCodesPage = url.startsWith('/codes');
  return buildHtml`<nav>
      <a href="/" aria-current="${String(!isCodesPage)}">Checkups</a>
      <a href="/codes" aria-current="${String(isCodesPage)}">Codes</a>
    </nav>
    <form method="post" action="/sign-out">${csrfField}
      <span class="muted">${shopName}</span><button class="link">Sign out</button>
    </form>`;
}

export function renderLayout(options: LayoutOptions): Markup {
  return buildHtml`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${options.title} · Probewise</title>
<link rel="icon" href="/static/console.png">
<link rel="stylesheet" href="/static/report.css">
<link rel="stylesheet" href="/static/console.css">
<link rel="stylesheet" href="/static/console.records.css">
<script src="/static/console.js" defer></script>
<header class="masthead">
  <span class="brand"><img src="/static/console.png" alt="" width="36" height="36">Probewise</span>
  ${options.shopName !== undefined && renderNavigation(options)}
</header>
<main>${options.content}</main>
</html>`;
}

export function renderMessage(title: string, text: string, actions: Markup | null): Markup {
  return buildHtml`<section class="card message"><h2>${title}</h2><p class="muted">${text}</p>${actions}</section>`;
}

export function renderListHeading(title: string): Markup {
  return buildHtml`<div class="toolbar"><h1>${title}</h1><a class="button" href="/codes/new">New code</a></div>`;
}

/** `filters` are the query parameters that the next page keeps. */
export function renderPageLink(
  nextCursor: string | null,
  filters: Record<string, string> = {}
): Markup | null {
  if (nextCursor === null) return null;
  const parameters = new URLSearchParams({ before: nextCursor, ...filters });
  return buildHtml`<a class="button secondary" href="?${String(parameters)}">Older</a>`;
}

/** The page's script rewrites the text in the clerk's own time zone. */
export function renderTime(date: Date): Markup {
  return buildHtml`<time datetime="${date.toISOString()}">${format(date, 'd MMM yyyy, HH:mm O')}</time>`;
}

export function describeTicket(ticket: string): string {
  return ticket === '' ? 'No ticket' : `Ticket ${ticket}`;
}
