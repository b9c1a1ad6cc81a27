.search {
  display: flex;
  gap: 8px;
}
::placeholder {
  color: var(--muted);
  opacity: 0.75;
}
.search .button {
  flex: none;
}

.list {
  margin: 0;
  padding: 0;
  overflow: hidden;
  list-style: none;
}
.list li + li {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 14px 16px;
  outline-offset: -4px;
}
.row:hover {
  background: rgb(8 10 32 / 28%);
}
.row > :not(.grade) {
  flex: 1 1 200px;
  min-width: 0;
}
.row > span.headline {
  flex-grow: 6;
}
.row > small.changes {
  flex-basis: 100%;
  padding-left: 64px;
}
.grade {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border: 4px solid;
  border-radius: 50%;
}
.grade,
.code {
  font:
    600 22px 'IBM Plex Sans',
    sans-serif;
}
.grade.broken {
  border-style: dashed;
}
.grade.partial,
.grade.empty {
  border-width: 2px;
}
.grade.partial {
  border-radius: 14px;
}
.tone-good {
  color: var(--accent);
}
.tone-warning {
  color: var(--warning);
}
.tone-bad {
  color: var(--danger);
}
.tone-neutral {
  color: var(--muted);
}
/* The model is the sender's text: one plain line behind a phone outline, unlike any headline. */
.model {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.model::before {
  content: '';
  display: inline-block;
  width: 7px;
  height: 12px;
  margin-right: 8px;
  border: 2px solid var(--muted);
  border-radius: 3px;
  vertical-align: -2px;
}
.code {
  color: var(--muted);
  letter-spacing: 0.08em;
}
.code.large {
  font-size: clamp(36px, 11vw, 96px);
}
.code.active {
  color: var(--accent);
}
.code.expired,
.code.revoked {
  text-decoration: line-through;
}
.sheet {
  padding: clamp(12px, 4vw, 36px);
  border-radius: 16px;
  background: #fff;
}

.versions {
  display: grid;
  gap: 12px;
  padding: 16px;
}
.versions h2 {
  font-size: 20px;
}
.versions ul {
  margin: 4px 0 0;
  padding-left: 20px;
  columns: 300px;
}
.versions .button {
  min-width: 48px;
  padding-inline: 0;
}
.versions [aria-current='true'] {
  border-color: var(--accent);
  color: var(--accent);
}
.outdated {
  padding: 16px;
  border: 2px solid var(--warning);
}

@media (max-width: 560px) {
  .headline ~ span {
    flex-basis: 100%;
    padding-left: 64px;
  }
}

@media print {
  .versions {
    gap: 0;
    padding: 8px 0;
    border: 0;
  }
  .outdated {
    margin-top: 8px;
  }
}
