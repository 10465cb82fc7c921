.shell {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  height: 100vh;
  padding: 1.25rem 0.875rem 0.875rem;
  border-right: 1px solid var(--divider);
  background: var(--surface);
}
.sidebar nav {
  flex: 1;
  overflow-y: auto;
}
.brand,
.brand:hover {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  margin: 0 0.375rem 0.25rem;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 700;
  text-decoration: none;
}
.brand img {
  width: 2rem;
  height: 2rem;
}
.menu-heading {
  padding: 0.875rem 0.75rem 0.25rem;
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 600;
}
.menu-item {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.375rem 0.75rem;
  border-radius: 10px;
  outline-offset: -2px;
  color: var(--text);
  font-weight: 500;
  white-space: nowrap;
}
.menu-item i {
  color: var(--secondary-text);
}
.menu-item:hover {
  background: var(--muted);
  color: var(--text);
  text-decoration: none;
}
.menu-item[aria-current],
.menu-item[aria-current] i {
  background: var(--primary-soft);
  color: var(--primary);
}
.signed-in {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  padding: 0.75rem 0 0 0.5rem;
  border-top: 1px solid var(--divider);
}

.content {
  width: 100%;
  max-width: 82rem;
  margin-inline: auto;
  padding: 1.75rem 2rem 4rem;
}
.content-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 1.25rem;
  overflow-wrap: anywhere;
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 0.125rem;
  margin-bottom: 0.375rem;
  font-size: 0.8125rem;
  font-weight: 600;
}
.back-link i {
  font-size: 0.75em;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}
.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: 1rem;
}
.standalone {
  display: grid;
  gap: 1.25rem;
  max-width: 26rem;
  margin: 0 auto;
  padding: 10vh 1rem 2rem;
}
.standalone .brand {
  justify-content: center;
  font-size: 1.375rem;
}
.standalone .card-body,
.form-panel .card-body {
  padding: 1.5rem;
}

.meta {
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 400;
}
.pill {
  display: inline-block;
  padding: 0.125rem 0.625rem;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.125rem;
  white-space: nowrap;
  vertical-align: middle;
}
.icon-tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 10px;
}
.notice {
  display: flex;
  align-items: baseline;
  gap: 0.5rem;
  margin-bottom: 1rem;
  padding: 0.75rem 1rem;
  border-radius: 10px;
  font-weight: 500;
  overflow-wrap: anywhere;
}
.stack > .notice {
  margin-bottom: 0;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.25rem;
  padding: 2rem 1rem;
  text-align: center;
}
.empty-state .icon-tile {
  margin-bottom: 0.375rem;
}
.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}
/* The actions stay in view when a narrow window scrolls the table. */
.table .row-actions {
  position: sticky;
  right: 0;
}
.table .row-actions:has(*) {
  background: var(--surface);
}
.row-actions {
  text-align: right;
  white-space: nowrap;
}
.row-actions > :is(.btn, form) + .btn,
.row-actions > form + form {
  margin-left: 0.25rem;
}
.toolbar {
  flex-wrap: wrap;
  justify-content: flex-start;
  gap: 0.5rem;
}
.toolbar .form-control,
.toolbar .form-select {
  width: auto;
  max-width: 100%;
}
.facts {
  display: grid;
  gap: 0.5rem;
  margin: 0;
}
.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
}
.facts dt {
  flex: none;
  color: var(--secondary-text);
  font-weight: 400;
}
.facts dd {
  margin: 0;
  font-weight: 500;
  text-align: right;
  overflow-wrap: anywhere;
}

.form-panel {
  max-width: 34rem;
  margin-inline: auto;
  overflow-wrap: anywhere;
}
.form-panel.is-wide {
  max-width: 52rem;
}
.form-panel h1 {
  margin-bottom: 0.25rem;
  font-size: 1.25rem;
}
.field-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 1rem;
}
.field-grid:has(.field) {
  margin-top: 1rem;
}
.field {
  grid-column: 1 / -1;
  min-width: 0;
}
.field-half {
  grid-column: auto;
}
.field-error {
  margin-top: 0.25rem;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 500;
}
dialog {
  width: min(34rem, 100% - 2rem);
  margin-top: 8vh;
  max-height: 86vh;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: none;
  color: inherit;
}
dialog:has(.is-wide) {
  width: min(52rem, 100% - 2rem);
}
dialog::backdrop {
  background: rgb(6 12 23 / 60%);
}

@media (width < 75rem) {
  .with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 52rem) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--divider);
  }
  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
  }
  .menu-item i {
    display: none;
  }
  .menu-heading {
    display: none;
  }
  .signed-in {
    position: absolute;
    top: 1rem;
    right: 0.875rem;
    max-width: 55%;
    padding: 0;
    border: 0;
  }
  .content {
    padding: 1.25rem 1rem 3rem;
  }
  .table .row-actions:has(*) {
    background: linear-gradient(to right, transparent, var(--surface) 0.75rem);
  }
  .field-half {
    grid-column: 1 / -1;
  }
}
