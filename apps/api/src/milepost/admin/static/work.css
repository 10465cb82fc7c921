/* The queues, the account page and the slot picker. */
.queue-tiles {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 0.75rem;
}
.queue-tile,
.queue-tile:hover {
  flex-direction: row;
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem 1rem;
  color: var(--text);
  text-decoration: none;
  box-shadow: none;
}
.queue-tile:hover,
.queue-tile[aria-current] {
  border-color: var(--primary);
}
.figure-value {
  display: block;
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.75rem;
}
.figures {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 1px;
  margin: 0;
  background: var(--divider);
}
.figures > div {
  padding: 1rem 1.25rem;
  background: var(--surface);
}
.figures dd {
  margin: 0;
}

.row-link {
  color: var(--text);
  font-weight: 600;
  overflow-wrap: anywhere;
}
.unlock-code {
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 0.12em;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0.125rem;
}
.tabs a {
  padding: 0.375rem 0.625rem;
  border-radius: 999px;
  color: var(--secondary-text);
  font-weight: 600;
  text-decoration: none;
}
.tabs a:hover {
  background: var(--muted);
}
.tabs a[aria-current] {
  background: var(--primary-soft);
  color: var(--primary);
}

.chevron {
  margin: 0 -0.25rem 0 0.25rem;
  font-size: 0.625rem;
}
.action-menu {
  inset: auto;
  position-area: bottom span-left;
  position-try: flip-block;
  margin: 0.25rem 0;
  padding: 0.375rem;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(6 12 23 / 16%);
  color: var(--text);
}
.action-menu .dropdown-item {
  padding: 0.5rem 0.75rem;
  border-radius: 8px;
  color: inherit;
}
.action-menu .dropdown-item:hover {
  background: var(--muted);
}
.action-menu .is-destructive {
  color: var(--danger);
}

.document-preview {
  align-items: center;
  justify-content: center;
  min-height: 20rem;
  background: var(--muted);
}
.document-preview img {
  max-width: 100%;
  max-height: 78vh;
}
.document-preview iframe {
  width: 100%;
  height: 78vh;
}
.thread {
  display: grid;
  gap: 0.5rem;
}
.thread-note {
  justify-self: start;
  max-width: 85%;
  padding: 0.5rem 0.875rem;
  border-radius: 16px;
  background: var(--muted);
}
.thread-note.is-staff {
  justify-self: end;
  background: var(--primary-soft);
}

.slot-day {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  margin-top: 1rem;
}
.slot-day legend {
  margin-bottom: 0;
}
.slot {
  position: relative;
  padding: 0.375rem 0.75rem;
  border: 1px solid var(--divider);
  border-radius: 10px;
  font-weight: 500;
}
.slot input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.slot:hover {
  border-color: var(--primary);
}
.slot:has(:checked) {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.slot:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

@media (width < 66rem) {
  .queue-tiles,
  .figures {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

/* A narrow list keeps the balance in view, by dropping the columns before it. */
@media (width < 66rem) {
  .account-list tr > :nth-child(5) {
    display: none;
  }
}
@media (width < 40rem) {
  .account-list tr > :is(:nth-child(3), :nth-child(4)) {
    display: none;
  }
}
